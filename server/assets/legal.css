.legal {
  max-width: 680px;
  margin: 0 auto;
  padding: 24px 20px 40px;
  font-size: 16px;
  line-height: 1.6;
}
.legal-brand {
  margin-bottom: 28px;
  color: var(--primary);
  font-size: 17px;
  font-weight: 800;
}
.legal h1 {
  font-size: 32px;
}
.legal h1 + .caption {
  margin-top: 6px;
}
.legal .card {
  margin-top: 20px;
}
.legal h2 {
  margin-top: 32px;
  font-size: 19px;
  line-height: 1.3;
}
.legal article > :is(h2, p, ul, table) + :is(p, ul, table) {
  margin-top: 10px;
}
.legal ul {
  margin-bottom: 0;
  padding-left: 22px;
}
.legal li + li {
  margin-top: 6px;
}
.legal table {
  width: 100%;
  border-collapse: collapse;
  font-size: 15px;
  line-height: 1.4;
  overflow-wrap: normal;
}
.legal :is(th, td) {
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
  vertical-align: top;
}
.legal th {
  padding-right: 16px;
  font-weight: 400;
  text-align: left;
}
.legal td {
  width: 45%;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
}
.legal nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
  font-size: 14px;
}
.legal nav a {
  padding: 11px 0;
}
.legal nav [aria-current] {
  color: var(--muted);
  text-decoration: none;
}
