import type { AuditAction, AuditEntry, User } from '@headland/contract';
import {
  buildPage,
  decodeCursor,
  getTimestamp,
  IntegerCursorSchema,
  type PageQuery,
  type Transaction,
} from '../core';
import type { Database } from '../db';

/** Who makes a change: a user, or null for the service's operator. */
export type Actor = User | null;

interface NewAuditEntry {
  actor: Actor;
  action: AuditAction;
  /** The user or vessel that changed. */
  subject: { orgId: string } & ({ displayName: string } | { name: string });
  changes?: AuditEntry['changes'];
}

type FieldValues<Field extends string> = Partial<Record<Field, string | number | boolean | null>>;

/** Lists those of `fields` whose values differ between `before` and `after`. */
export const listChanges = <Field extends string>(
  fields: readonly Field[],
  before: FieldValues<NoInfer<Field>>,
  after: FieldValues<NoInfer<Field>>,
): AuditEntry['changes'] =>
  fields
    .map(field => ({
      field,
      from: before[field]?.toString() ?? null,
      to: after[field]?.toString() ?? null,
    }))
    .filter(({ from, to }) => from !== to);

export const recordAuditEntry = async (
  { db, clock }: Transaction,
  { actor, action, subject, changes = [] }: NewAuditEntry,
): Promise<void> => {
  await db
    .insertInto('auditEntries')
    .values({
      orgId: subject.orgId,
      at: getTimestamp(clock),
      actorName: actor?.displayName ?? null,
      action,
      subjectName: 'name' in subject ? subject.name : subject.displayName,
      changes: JSON.stringify(changes),
    })
    .execute();
};

export const listAuditEntries = async (
  db: Database,
  orgId: string,
  { cursor, limit }: PageQuery,
) => {
  let query = db
    .selectFrom('auditEntries')
    .select(['id', 'at', 'actorName', 'action', 'subjectName', 'changes'])
    .where('orgId', '=', orgId)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where('id', '<', decodeCursor(IntegerCursorSchema, cursor));
  }
  const { items, next } = buildPage(await query.execute(), limit, entry => entry.id);
  return { entries: items.map(entry => ({ ...entry, id: String(entry.id) })), next };
};
