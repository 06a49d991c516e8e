:root {
  color-scheme: light dark;
  --page: light-dark(#e2e8f0, #020617);
  --card: light-dark(#ffffff, #1e293b);
  --text: light-dark(#0f172a, #f1f5f9);
  --quiet: light-dark(#475569, #a8b5c7);
  --primary: light-dark(#1e40af, #bfdbfe);
  --tint: light-dark(#eff6ff, #1e3a5f);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.workbench {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 52px);
  border: 10px solid light-dark(#0f172a, #475569);
  border-radius: 32px;
  box-shadow: 0 16px 48px #0f172a40;
}

.panel {
  flex: 0 1 720px;
  min-width: 0;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  gap: 16px;
  margin-top: 16px;
}

section {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

h1 {
  margin: 8px 0 0;
}

h2 {
  margin: 0 0 8px;
  font-size: 15px;
}

p,
small {
  display: block;
  margin: 0;
  color: var(--quiet);
  font-size: 13px;
}

section p {
  margin-top: 12px;
}

code {
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
  user-select: all;
}

details {
  overflow-wrap: anywhere;
}

pre {
  font: inherit;
  white-space: pre-wrap;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 36px;
  margin-top: 6px;
}

button,
select {
  flex: none;
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--primary);
  font: inherit;
}

button,
label,
summary {
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

/* A window that is narrowed after loading becomes the phone too. */
@media (width < 760px) {
  .phone {
    position: fixed;
    inset: 0;
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  .phone + .panel {
    display: none;
  }
}
