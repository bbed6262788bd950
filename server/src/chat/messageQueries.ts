import type { ChatMessage } from '@headland/contract';
import { sql, type Insertable } from 'kysely';
import { buildPage, decodeCursor, IntegerCursorSchema, type PageQuery } from '../core';
import { matchAnyUuid, type Database, type Tables } from '../db';
import type { TimeRange } from '../fleet';

const MESSAGE_COLUMNS = [
  'id',
  'vesselId',
  'seq',
  'clientId',
  'senderKind',
  'senderId',
  sql<string | null>`(select display_name from users where id = chat_messages.sender_id)`.as(
    'senderName',
  ),
  'body',
  'sentAt',
  'state',
] as const;

const selectMessages = (db: Database) => db.selectFrom('chatMessages').select(MESSAGE_COLUMNS);

type MessageKey = { vesselId: string } & ({ id: string } | { senderId: string; clientId: string });

export const findMessage = (db: Database, key: MessageKey): Promise<ChatMessage | undefined> =>
  selectMessages(db)
    .where(eb => eb.and(key))
    .executeTakeFirst();

/** The caller holds the vessel's urgent lock, so `seq` follows commit order without gaps. */
export const insertMessage = async (
  db: Database,
  message: Omit<Insertable<Tables['chatMessages']>, 'seq'>,
): Promise<ChatMessage> => {
  const { seq } = await db
    .updateTable('vesselUrgentStates')
    .set({ lastChatSeq: sql`last_chat_seq + 1` })
    .where('vesselId', '=', message.vesselId)
    .returning('lastChatSeq as seq')
    .executeTakeFirstOrThrow();
  return db
    .insertInto('chatMessages')
    .values({ ...message, seq })
    .returning(MESSAGE_COLUMNS)
    .executeTakeFirstOrThrow();
};

/** Returns the message unless it is unknown or was delivered before. */
export const markDelivered = (db: Database, vesselId: string, id: string) =>
  db
    .updateTable('chatMessages')
    .set({ state: 'delivered' })
    .where(eb => eb.and({ vesselId, id, state: 'sent' }))
    .returning(MESSAGE_COLUMNS)
    .executeTakeFirst();

export const listUndeliveredMessages = (
  db: Database,
  vesselIds: string[],
): Promise<ChatMessage[]> =>
  selectMessages(db)
    .where('vesselId', '=', matchAnyUuid(vesselIds))
    .where('state', '=', 'sent')
    .orderBy('seq')
    .execute();

export const listMessages = async (
  db: Database,
  vesselId: string,
  { cursor, limit }: PageQuery,
) => {
  let query = selectMessages(db)
    .where('vesselId', '=', vesselId)
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(
      'seq',
      '<',
      sql<number>`${decodeCursor(IntegerCursorSchema, cursor)}::int8`,
    );
  }
  const { items, next } = buildPage(await query.execute(), limit, message => message.seq);
  return { messages: items.reverse(), next };
};

/** Lists the messages that were sent, under way or received within the range. */
export const listMessagesInRange = (db: Database, vesselId: string, { from, until }: TimeRange) =>
  selectMessages(db)
    .where('vesselId', '=', vesselId)
    .where('receivedAt', '>=', from)
    .where('sentAt', '<=', until)
    .orderBy('seq')
    .execute();
