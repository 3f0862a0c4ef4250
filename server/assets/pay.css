.pay-page {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
.business-name {
  font-size: 15px;
  font-weight: 600;
  letter-spacing: 0;
}
/* A logo is drawn for paper, so it keeps a light background in the dark scheme. */
.logo {
  flex: none;
  min-width: 40px;
  max-width: 120px;
  height: 40px;
  border-radius: 10px;
  background: var(--on-hero);
  object-fit: contain;
}
.headline {
  font-size: 40px;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.15;
}
.headline span {
  font-size: 24px;
}
.headline + .caption {
  margin-top: 2px;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: currentColor;
}

.lines,
.lines dl {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.lines dt {
  color: var(--muted);
}
.lines dd {
  font-weight: 600;
  text-align: right;
}
.lines .totals {
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
.lines .total :is(dt, dd) {
  color: var(--foreground);
  font-size: 17px;
  font-weight: 700;
}
.lines summary {
  padding: 10px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
.detail-list dt {
  flex: none;
}

.method-switch {
  display: flex;
  min-width: 0;
  margin: 0;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.method-switch label {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border-radius: 11px;
  color: var(--muted);
  font-weight: 600;
}
.method-switch input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
.method-switch label:has(:checked) {
  background: var(--background);
  color: var(--foreground);
}

/* The frame pads its fields by 4 px, so that their focus rings are not clipped. */
.vault-frame {
  width: calc(100% + 8px);
  height: 170px;
  margin: -4px;
  border: 0;
}
.consent {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  min-height: 44px;
  color: var(--muted);
  font-size: 13px;
  cursor: pointer;
}
.consent input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}
.assurance {
  text-align: center;
}
.assurance .icon {
  width: 14px;
  height: 14px;
  margin-right: 6px;
  vertical-align: -2px;
}

.outcome {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 12px 0 4px;
  text-align: center;
}
.outcome .disc {
  width: 64px;
  height: 64px;
  margin-bottom: 4px;
}
.outcome .icon {
  width: 32px;
  height: 32px;
}
.outcome :is(h1, h2) {
  font-size: 22px;
  font-weight: 800;
}

.legal-links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
}
.legal-links > * {
  padding: 12px 8px;
  color: inherit;
  font-weight: inherit;
}
.legal-links + .demo-label {
  padding-top: 0;
}

/* In one column, an outcome comes before the summary, which can be long. */
@media (max-width: 899px) {
  .two-columns:has(.outcome) > :first-child {
    display: contents;
  }
  .two-columns:has(.outcome) > :first-child > :not(header) {
    order: 1;
  }
}

@media (min-width: 900px) {
  .pay-page {
    padding-top: 12vh;
  }
  .pay-page.two-columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: start;
    gap: 0;
    max-width: 960px;
  }
  .legal-links {
    margin-top: 32px;
  }
  .two-columns > :first-child {
    padding-right: 48px;
  }
  .two-columns > :last-child {
    position: sticky;
    top: 24px;
    padding-left: 48px;
    border-left: 1px solid var(--border);
  }
}
