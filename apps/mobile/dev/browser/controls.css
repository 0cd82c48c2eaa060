body {
  background: var(--background);
  font-family: system-ui, sans-serif;
}

.button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 26px;
  background: var(--surfaceMuted);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.button.primary {
  background: var(--primary);
  color: var(--onPrimary);
}

.button:active,
.button:disabled {
  opacity: 0.6;
}

.field {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--inputBorder);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
