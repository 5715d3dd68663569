:root {
  color-scheme: light dark;
  --background: #eef1f4;
  --sky: #b7dcef;
  --card: #fff;
  --edge: 0 10px 40px rgb(14 17 22 / 12%);
  --line: #dde2e8;
  --text: #0e1116;
  --muted: #3d4552;
  --faint: #5b6573;
  --accent: #00c2cb;
  --on-accent: #04262b;
  --accent-text: #00727d;
  --accent-soft: #d6f5f7;
  --warning: #7a4b00;
  --warning-soft: #fff0d1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #08080d;
    --sky: #151d3d;
    --card: #17171f;
    --edge: 0 0 0 1px #2b2b37;
    --line: #2b2b37;
    --text: #fff;
    --muted: #cfd1da;
    --faint: #a3a7b5;
    --accent: #ff3dad;
    --on-accent: #1a0512;
    --accent-text: #ff7ac6;
    --accent-soft: #3a1530;
    --warning: #ffc65c;
    --warning-soft: #35270a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  padding: 0 12px;
  background: linear-gradient(var(--sky), var(--background) 420px);
  color: var(--text);
  font:
    500 16px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body > * {
  max-width: 560px;
  margin-inline: auto;
}

header {
  padding: 20px 8px 16px;
  font-size: 21px;
  font-weight: 800;
  letter-spacing: -0.5px;
}

footer {
  padding: 24px;
  color: var(--faint);
  font-size: 13px;
  text-align: center;
}

main {
  display: grid;
  gap: 16px;
  padding: 20px;
  overflow: hidden;
  border-radius: 28px;
  background: var(--card);
  box-shadow: var(--edge);
}

h1 {
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.6px;
  line-height: 1.2;
}

h2 {
  margin-block: 8px 4px;
  color: var(--faint);
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

p {
  color: var(--muted);
}

a {
  color: var(--accent-text);
  font-weight: 700;
}

small {
  display: block;
  color: var(--faint);
  font-size: 14px;
}

.cover {
  width: calc(100% + 40px);
  margin: -20px -20px 0;
  aspect-ratio: 2;
  object-fit: cover;
  background:
    radial-gradient(circle at 76% 42%, #ffd9a0 12%, transparent 12.3%),
    linear-gradient(160deg, #3b2a8f, #8a4bff 55%, #f4799f);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 12px;
}

.row + .row {
  border-top: 1px solid var(--line);
}

.row > :nth-child(2) {
  flex: none;
}

.prose {
  white-space: pre-line;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-soft);
  color: var(--warning);
  font-weight: 700;
}

.button {
  display: block;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  text-align: center;
  text-decoration: none;
}

.button.soft {
  background: var(--accent-soft);
  color: var(--accent-text);
}

.button.small {
  padding: 12px 16px;
  border-radius: 999px;
  font-size: 14px;
}
