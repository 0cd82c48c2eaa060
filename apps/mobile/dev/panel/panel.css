.preview {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: var(--border);
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #101311;
  border-radius: 36px;
  box-shadow: 0 16px 48px rgb(0 0 0 / 20%);
}

.panel {
  display: grid;
  gap: 20px;
  width: 280px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  font-size: 13px;
}

.panel h1 {
  margin: 0 0 4px;
  font-size: 17px;
  font-weight: 600;
}

.panel p {
  margin: 0;
  color: var(--textSecondary);
  line-height: 1.4;
}

.panel fieldset {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel legend {
  padding: 0 0 8px;
  color: var(--textAccent);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel :is(.button, .field) {
  min-height: 34px;
}

.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  accent-color: var(--primary);
}

.panel .failed {
  color: var(--declinedText);
}
