:root {
  color-scheme: light dark;
  --primary: #0b6785;
  --on-primary: #fff;
  --background: #f5f7f8;
  --surface: #fff;
  --text: #14212a;
  --muted: #55636b;
  --border: #dde3e7;
  --good: #1b5e34;
  --good-fill: #ddf1e3;
  --warning: #6b5200;
  --warning-fill: #fff2c2;
  --bad: #a5231b;
  --bad-fill: #fce3e0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7ccbe6;
    --on-primary: #11171b;
    --background: #11171b;
    --surface: #1a2329;
    --text: #e8edf0;
    --muted: #a3b0b8;
    --border: #2e3a42;
    --good: #9bdcb0;
    --good-fill: #16351f;
    --warning: #f2d879;
    --warning-fill: #3a3008;
    --bad: #ffb4ab;
    --bad-fill: #471a16;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 592px;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  margin-bottom: 24px;
  font-size: 1.25rem;
  font-weight: 600;
}
header svg {
  display: block;
  width: 32px;
  margin-right: 8px;
}
h1,
h2,
strong,
label,
button,
summary {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.0625rem;
}
main > * + *,
.card > * + * {
  margin-top: 12px;
}
a {
  display: inline-block;
  padding: 12px 0;
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.card,
.notice {
  padding: 16px;
  border-radius: 8px;
}
.card {
  border: 1px solid var(--border);
  background: var(--surface);
}
.notice a {
  display: block;
  margin-bottom: -12px;
  color: inherit;
}
.good {
  background: var(--good-fill);
  color: var(--good);
}
.warning {
  background: var(--warning-fill);
  color: var(--warning);
}
.bad {
  background: var(--bad-fill);
  color: var(--bad);
}
dt,
.hint,
.error {
  color: var(--muted);
  font-size: 0.875rem;
}
.error {
  color: var(--bad);
}
.card > dd {
  margin-top: 0;
}
.row + .row {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
dd + dt {
  margin-top: 12px;
}
code {
  font:
    0.8125rem ui-monospace,
    monospace;
}
label,
input,
button {
  display: block;
  width: 100%;
}
input,
button {
  min-height: 48px;
  padding: 11px 12px;
  border-radius: 8px;
  font-family: inherit;
  font-size: inherit;
}
input {
  border: 1px solid var(--muted);
  background: var(--surface);
  color: inherit;
}
.card label + input,
.card input + .error,
.card canvas {
  margin-top: 4px;
}
::placeholder {
  color: var(--muted);
}
::file-selector-button {
  margin-right: 12px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
}
input[aria-invalid] {
  border-color: var(--bad);
}
button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
.text {
  white-space: pre-wrap;
}
canvas {
  display: block;
  width: 100%;
  height: 200px;
  border: 1px solid var(--muted);
  border-radius: 8px;
  background: #fff;
}
.quiet {
  margin-top: 8px;
  border: 1px solid var(--muted);
  background: none;
  color: var(--primary);
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 400;
}
.check input {
  flex: 0 0 24px;
  accent-color: var(--primary);
}
summary {
  margin: -16px;
  padding: 16px;
  cursor: pointer;
}
