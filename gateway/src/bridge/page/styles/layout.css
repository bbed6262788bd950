* {
  box-sizing: border-box;
}

body,
h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}

html {
  scroll-padding-top: 104px;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Roboto,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  line-height: 2rem;
}

h2 {
  margin-bottom: 8px;
  font-size: 1.125rem;
  font-weight: 500;
}

h3 {
  font-size: 1.25rem;
  outline: none;
}

main {
  display: grid;
  gap: 16px;
  max-width: 1600px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}

.band {
  --primary-text: var(--inverse);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 16px max(16px, 50vw - 784px);
  background: var(--band);
  color: var(--inverse);
}

.band-title {
  flex: 1;
}

.band .badge {
  padding: 4px 12px;
  box-shadow: 0 0 0 1px var(--inverse);
  font-size: 0.875rem;
}

.columns,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 24px;
}

.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--ink);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  align-items: start;
  gap: 12px;
}

.rows {
  margin-block: -8px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 8px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row > :is(dt, button, .badge) {
  flex: none;
}

.details {
  display: grid;
  gap: 4px;
}

dt,
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

dd {
  text-align: right;
}

dd,
.strong {
  font-weight: 500;
}

.caption {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  color: var(--muted);
  font-size: 0.75rem;
  letter-spacing: 0.4px;
}

.passcode-screen {
  grid-template-columns: minmax(0, 360px);
  place-content: center;
  gap: 8px;
  max-width: none;
  min-height: 100dvh;
  background: var(--band);
  color: var(--inverse);
  text-align: center;
}

.passcode-screen img {
  justify-self: center;
  border-radius: 20px;
}

.passcode-screen h1 {
  font-size: 2rem;
}

.passcode-screen form {
  margin-top: 24px;
  text-align: left;
}

@media (max-width: 559px) {
  .band-link {
    order: 1;
    width: 100%;
  }
}

@media (min-width: 720px) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    grid-template-rows: auto 1fr;
  }

  .column:nth-child(2) {
    grid-row: span 2;
  }
}

@media (min-width: 1160px) {
  .columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 4.5fr) minmax(0, 3.5fr);
    row-gap: 0;
  }
}
