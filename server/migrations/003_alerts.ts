import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      vessel_id uuid not null references vessels,
      type text not null check (type in ('emergency', 'crossTrack', 'bam', 'silent')),
      code text,
      severity text not null check (severity in ('alarm', 'warning', 'caution')),
      text text not null,
      lat double precision,
      lon double precision,
      raised_at timestamptz(3) not null,
      received_at timestamptz not null,
      last_occurred_at timestamptz not null,
      occurrence_count integer not null default 1,
      status text not null default 'open' check (status in ('open', 'acknowledged', 'cleared')),
      ack_by uuid references users,
      ack_at timestamptz,
      note text,
      cleared_at timestamptz,
      last_notified_at timestamptz not null,
      revision integer not null default 1
    );
    create index on alerts (raised_at, id);
    create index on alerts (vessel_id, raised_at, id);
    create index on alerts (vessel_id, type, raised_at, id);
    create index alerts_active on alerts (status, type, raised_at) where status <> 'cleared';
    create index alerts_active_by_code on alerts (vessel_id, type, code) where status <> 'cleared';
    create index alerts_to_remind on alerts (last_notified_at)
      where type = 'emergency' and status = 'open';
    create unique index alerts_active_silence on alerts (vessel_id)
      where type = 'silent' and status <> 'cleared';

    create table alert_counts (
      vessel_id uuid primary key references vessels,
      open_count integer not null,
      acknowledged_count integer not null
    ) with (fillfactor = 70);

    create function update_alert_counts() returns trigger language plpgsql as $$
    begin
      insert into alert_counts as counts values (
        coalesce(new.vessel_id, old.vessel_id),
        (new.status is not distinct from 'open')::int
          - (old.status is not distinct from 'open')::int,
        (new.status is not distinct from 'acknowledged')::int
          - (old.status is not distinct from 'acknowledged')::int
      )
      on conflict (vessel_id) do update set
        open_count = counts.open_count + excluded.open_count,
        acknowledged_count = counts.acknowledged_count + excluded.acknowledged_count;
      return null;
    end $$;

    -- Deferred to the commit, so that a count is always locked after the alerts it counts.
    create constraint trigger update_counts after insert or delete or update of status on alerts
      deferrable initially deferred for each row execute function update_alert_counts();

    create table alert_events (
      id bigint primary key generated always as identity,
      alert_id uuid not null references alerts,
      kind text not null,
      at timestamptz not null,
      user_id uuid references users,
      text text,
      client_id uuid,
      unique (alert_id, user_id, client_id)
    );
    create unique index on alert_events (alert_id, user_id) where kind = 'notified';
    create trigger append_only before update or delete on alert_events
      for each statement execute function reject_change();

    -- One row: the last time that any server was running.
    create table service_heartbeat (
      is_singleton boolean primary key default true check (is_singleton),
      at timestamptz
    );
    insert into service_heartbeat default values;

    create table service_outages (
      started_at timestamptz not null,
      ended_at timestamptz primary key
    );
  `.execute(db);
};
