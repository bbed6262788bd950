import type { Store, Transaction } from './store';

/** A table as one transaction sees it: the committed rows under its own changes. */
class TableDraft<Row> {
  /** Undefined marks a deleted row. */
  private readonly changes = new Map<string, Row | undefined>();

  constructor(
    private readonly name: string,
    private readonly rows: Map<string, Row>,
    readonly transaction: Transaction,
  ) {
    transaction.onCommit(() => this.applyChanges(rows));
  }

  get(key: string): Row | undefined {
    return this.changes.has(key) ? this.changes.get(key) : this.rows.get(key);
  }

  set(key: string, row: Row): void {
    this.changes.set(key, row);
    this.transaction.writes.set(`${this.name}/${key}`, JSON.stringify(row));
  }

  delete(key: string): void {
    this.changes.set(key, undefined);
    this.transaction.writes.set(`${this.name}/${key}`, null);
  }

  values(): Iterable<Row> {
    const rows = new Map(this.rows);
    this.applyChanges(rows);
    return rows.values();
  }

  private applyChanges(rows: Map<string, Row>): void {
    this.changes.forEach((row, key) => (row === undefined ? rows.delete(key) : rows.set(key, row)));
  }
}

/** A small set of JSON rows, mirrored in memory. Its readers see only what is on disk. */
export class Table<Row> {
  /** Transactions run one at a time, so only the latest has a draft. */
  private draft: TableDraft<Row> | null = null;

  constructor(
    private readonly name: string,
    private readonly rows: Map<string, Row>,
  ) {}

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  listValues(): Row[] {
    return [...this.rows.values()];
  }

  edit(transaction: Transaction): TableDraft<Row> {
    if (this.draft?.transaction !== transaction) {
      this.draft = new TableDraft(this.name, this.rows, transaction);
    }
    return this.draft;
  }
}

/** Rows are not validated: the store's format version vouches for their shape. */
export const loadTable = async <Row>(store: Store, name: string): Promise<Table<Row>> => {
  const entries = await store.readEntries(name);
  return new Table(name, new Map(entries.map(([key, json]) => [key, JSON.parse(json) as Row])));
};
