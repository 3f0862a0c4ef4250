/* The staff console. Loaded after base.css. */
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 17px;
  font-weight: 800;
  letter-spacing: -0.01em;
}
.page-heading {
  display: grid;
  gap: 6px;
  margin-bottom: 4px;
}
.public-page {
  gap: 24px;
  max-width: 420px;
  padding-top: 12vh;
}
.standalone-link {
  display: inline-flex;
  align-items: center;
  align-self: center;
  min-height: 44px;
}
.notice {
  font-weight: 600;
}
.button.compact {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 12px;
  font-size: 14px;
}
.button:active {
  filter: brightness(0.88);
}

.console {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
}
.console main {
  width: 100%;
  max-width: 1120px;
  margin: 0 auto;
  padding: 36px 40px 16px;
}
.console + .demo-label {
  margin-left: 256px;
}
.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 256px;
  padding: 24px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.sidebar + main {
  grid-column: 2;
}
.sidebar .brand {
  padding: 0 8px;
}
.sidebar nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
}
.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--muted);
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a:hover {
  color: var(--foreground);
}
.sidebar nav a[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
}
.count {
  background: var(--primary);
  color: var(--on-primary);
  font-variant-numeric: tabular-nums;
}
.session {
  display: grid;
  gap: 8px;
  margin-top: auto;
  text-align: center;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 56px 24px;
  text-align: center;
}
.empty-state svg {
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
  padding: 20px;
  border-radius: 50%;
  fill: currentColor;
}

.queue-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: 20px;
}
.queue-card summary {
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
.queue-card [open] > summary {
  margin-bottom: 8px;
}
.queue-card samp {
  display: block;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  font:
    13px/1.5 ui-monospace,
    monospace;
}
.queue-card-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.queue-card-title {
  flex: 1 1 180px;
}
.queue-card-summary {
  display: flex;
  align-items: center;
  gap: 12px;
}
.queue-card-summary .amount {
  font-size: 22px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.fact-lists {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 12px;
}
.fact-list {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
}
.queue-card h3 {
  margin-bottom: 6px;
  font-size: 15px;
  font-weight: 700;
}
.fact-list dl > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 5px 0;
  font-size: 14px;
}
.fact-list dt {
  flex: none;
  max-width: 60%;
  color: var(--muted);
}
.fact-list dd {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
}
.line-preview {
  display: grid;
  gap: 4px;
  font-size: 14px;
}
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.decision,
.search {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.decision {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
:is(.decision, .search) .field {
  flex: 999 1 280px;
}
.decision textarea {
  field-sizing: content;
  resize: none;
}
.hint {
  margin-left: 4px;
  color: var(--muted);
  font-weight: 400;
}
.decision-buttons {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 12px;
}
:is(.decision, .search) .button {
  flex: 1 1 auto;
  min-height: 48px;
}

@media (min-width: 861px) {
  body:has(.console) {
    min-height: 100vh;
    background: linear-gradient(to right, var(--surface) 256px, transparent 0) var(--background);
  }
}
@media (max-width: 860px) {
  .console {
    display: block;
  }
  .console main {
    padding: 24px 20px 8px;
  }
  .console + .demo-label {
    margin-left: 0;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 8px;
    width: auto;
    padding: 12px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar nav {
    flex-flow: row wrap;
    grid-area: 2 / 1 / auto / -1;
    font-size: 14px;
  }
  .session .caption {
    display: none;
  }
  .queue-card {
    padding: 16px;
  }
}
