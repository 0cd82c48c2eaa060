dialog {
  box-sizing: border-box;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--surface);
  color: var(--text);
  line-height: 1.35;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

dialog :is(h2, h3, p) {
  margin: 0;
  white-space: pre-wrap;
}

dialog h2 {
  font-size: 17px;
  font-weight: 600;
  text-align: center;
}

.alert {
  width: 280px;
  border-radius: 16px;
  text-align: center;
}

.alert h2 {
  padding: 20px 16px 4px;
}

.alert p {
  padding: 0 16px 20px;
  font-size: 13px;
}

.alert footer {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 1px;
  padding-top: 1px;
  background: var(--border);
}

.alert button {
  flex: 1;
  min-width: fit-content;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  cursor: pointer;
}

.alert button:active {
  background: var(--surfaceMuted);
}

.alert button:not(.cancel) {
  font-weight: 600;
}

.alert button.destructive {
  color: var(--declinedText);
}

.sheet {
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  border-radius: 20px 20px 0 0;
}

.sheet form {
  display: grid;
  gap: 16px;
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
}

.sheet footer {
  display: grid;
  grid-template: 52px / 1fr 1fr;
  gap: 8px;
}

.shared-content {
  display: grid;
  gap: 8px;
  max-height: 55vh;
  padding: 16px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  font-size: 15px;
}

.shared-content h3 {
  font-size: inherit;
  font-weight: 600;
}

.shared-content a {
  color: var(--confirmedText);
}

/* An A4 page at a scale of 0.3. */
.page-preview {
  width: 63mm;
  height: 89mm;
  margin: auto;
  overflow: hidden;
  border: 1px solid var(--border);
}

.page-preview iframe {
  box-sizing: border-box;
  width: 210mm;
  height: 297mm;
  padding: 12mm;
  border: 0;
  background: white;
  color-scheme: light;
  transform: scale(0.3);
  transform-origin: 0 0;
}
