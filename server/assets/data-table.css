/* The staff console's tables. */
.data-table {
  width: 100%;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  border-spacing: 0;
  background: var(--background);
  font-size: 14px;
}
.data-table :is(th, td) {
  padding: 12px 16px;
  text-align: left;
  vertical-align: top;
}
.data-table th {
  background: var(--surface);
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}
.data-table td {
  border-top: 1px solid var(--border);
}
.data-table td > div {
  max-width: 20em;
}
.data-table td.numeric > div {
  max-width: none;
}
.data-table strong {
  font-weight: 600;
}
.data-table .numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

@media (min-width: 1200px) {
  .data-table td > div {
    overflow-wrap: break-word;
  }
}

/* On a phone, each row becomes a block of labelled values. */
@media (max-width: 860px) {
  .data-table,
  .data-table :is(tbody, tr) {
    display: block;
  }
  .data-table thead {
    display: none;
  }
  .data-table tr {
    padding: 8px 0;
  }
  .data-table tr + tr {
    border-top: 1px solid var(--border);
  }
  .data-table :is(td, td.numeric) {
    display: grid;
    grid-template-columns: 84px minmax(0, 1fr);
    gap: 12px;
    padding: 4px 16px;
    border: 0;
    text-align: left;
  }
  .data-table td::before {
    content: attr(data-label);
    color: var(--muted);
    white-space: normal;
  }
}
