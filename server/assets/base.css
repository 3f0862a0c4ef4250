/* Shared by every server-rendered page. Colours are the variables of /assets/tokens.css. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin-ext-wght-normal.woff2') format('woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20C0;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/inter-latin-wght-normal.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2122, U+2212;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
h2 {
  font-size: 17px;
  font-weight: 700;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 2px;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.narrow {
  max-width: 480px;
  margin: 0 auto;
  padding: 24px 20px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.spread {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
}
.muted {
  color: var(--muted);
}
.caption {
  color: var(--muted);
  font-size: 13px;
}
.amount {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}
.user-text {
  white-space: pre-wrap;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  font-weight: 700;
}
.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}

.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-error {
  background: var(--error-tint);
  color: var(--error);
}
.tone-muted {
  background: var(--muted-tint);
  color: var(--muted);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  font-size: 13px;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: var(--foreground);
  font:
    400 16px Inter,
    system-ui,
    sans-serif;
}
.field ::placeholder {
  color: var(--muted);
  opacity: 1;
}
.field [aria-invalid='true'] {
  border-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 13px;
  font-weight: 600;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 0 24px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font:
    700 16px Inter,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.button.secondary {
  border-color: var(--border);
  background: var(--background);
  color: var(--foreground);
}
.button.destructive {
  background: var(--error-tint);
  color: var(--error);
}

.demo-label {
  padding: 16px;
  color: var(--muted);
  font-size: 12px;
  text-align: center;
}
