import type { ChatThread, Membership } from '@headland/contract';
import { sql } from 'kysely';
import type { Database } from '../db';
import { selectFleetVesselIds } from '../fleet';

export const listThreads = (db: Database, userId: string): Promise<ChatThread[]> =>
  db
    .selectFrom('vesselUrgentStates as threads')
    .leftJoin('chatReadMarks as marks', join =>
      join.onRef('marks.vesselId', '=', 'threads.vesselId').on('marks.userId', '=', userId),
    )
    .select([
      'threads.vesselId',
      'lastChatSeq as lastSeq',
      sql<number>`coalesce(read_seq, 0)`.as('readSeq'),
    ])
    .where('threads.vesselId', 'in', selectFleetVesselIds(db, userId))
    .where('lastChatSeq', '>', 0)
    .execute();

/** Moves the read mark forward only, and never past the thread's last message. */
export const advanceReadMark = async (
  db: Database,
  { userId, vesselId }: Membership,
  seq: number,
) => {
  await sql`
    insert into chat_read_marks (user_id, vessel_id, read_seq)
    select ${userId}, vessel_id, least(last_chat_seq, ${seq}::int8)
    from vessel_urgent_states where vessel_id = ${vesselId}
    on conflict (user_id, vessel_id) do update
    set read_seq = greatest(chat_read_marks.read_seq, excluded.read_seq)
  `.execute(db);
};
