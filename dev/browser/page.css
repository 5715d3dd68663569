.desk,
.drawer,
.drawer-tab,
.fresh-code {
  color-scheme: light dark;
  --ground: light-dark(#d5dae1, #101018);
  --card: light-dark(#fff, #1d1d27);
  --well: light-dark(#eef1f4, #2b2b37);
  --text: light-dark(#0e1116, #fff);
  --faint: light-dark(#5b6573, #a3a7b5);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 24px;
  padding: 0 16px;
  overflow: auto;
  background: var(--ground);
}

.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #05050a;
  border-radius: 40px;
  box-shadow:
    0 0 0 1px #555a,
    0 20px 50px #0004;
}

.desk .panel {
  flex: none;
  width: 400px;
  height: min(860px, 100vh - 32px);
  border-radius: 22px;
}

.drawer {
  position: fixed;
  inset: 0;
  display: grid;
}

.drawer-tab {
  position: fixed;
  top: 38%;
  left: 0;
  padding: 10px 0;
  border: 0;
  border-radius: 0 8px 8px 0;
  background: var(--text);
  color: var(--card);
  font-size: 10px;
  font-weight: 700;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.fresh-code {
  position: fixed;
  top: 8px;
  left: 50%;
  width: max-content;
  max-width: 70vw;
  padding: 10px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--text);
  color: var(--card);
  overflow-wrap: anywhere;
  translate: -50%;
  cursor: pointer;
}

.fresh-code b {
  font-size: 18px;
  letter-spacing: 2px;
}

.panel {
  box-sizing: border-box;
  display: grid;
  align-content: start;
  gap: 14px;
  padding: 20px;
  overflow-y: auto;
  background: var(--card);
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel h1 {
  flex: 1;
  font-size: 21px;
  font-weight: 800;
}

.panel h2 {
  color: var(--faint);
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.panel section {
  display: grid;
  gap: 6px;
}

.panel small {
  display: block;
  color: var(--faint);
  font-size: 12px;
  font-weight: 400;
}

.panel :is(button, input) {
  padding: 8px 11px;
  border: 0;
  border-radius: 12px;
  background: var(--well);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

.panel input {
  flex: 1;
  min-width: 0;
}

.panel button {
  font-weight: 600;
  text-align: left;
  cursor: pointer;
}

.panel button:is(:active, :disabled) {
  opacity: 0.6;
}

.panel button[aria-pressed='true'] {
  background: var(--text);
  color: var(--card);
}

.panel .choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel .logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.panel article {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--well);
  font-size: 13px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring around a text input. */
:is(input, textarea):not(.panel *) {
  outline: none;
}
