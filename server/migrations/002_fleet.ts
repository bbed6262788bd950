import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table vessels (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      name text not null,
      imo text not null check (length(imo) = 7),
      mmsi text not null check (length(mmsi) = 9),
      unit_type text not null check (unit_type in ('commUnit', 'dataBox', 'vdr')),
      chat_capable boolean not null,
      silence_limit_hours integer,
      unit_key_hash text not null unique,
      unique (org_id, imo)
    );

    create table fleet_memberships (
      user_id uuid not null references users,
      vessel_id uuid not null references vessels,
      primary key (user_id, vessel_id)
    );
    create index on fleet_memberships (vessel_id);

    -- Each ingest lane locks and rewrites a row of its own, so that an alert never waits for a
    -- telemetry transaction. The low fill factor keeps each rewrite on its page.
    create table vessel_states (
      vessel_id uuid primary key references vessels,
      last_received_at timestamptz,
      position json,
      trusted_position json,
      consistent_since timestamptz,
      chart_at timestamptz
    ) with (fillfactor = 30);

    create table vessel_urgent_states (
      vessel_id uuid primary key references vessels,
      last_received_at timestamptz,
      last_chat_seq integer not null default 0
    ) with (fillfactor = 70);

    create view vessel_receipts as
      select vessel_id, greatest(telemetry.last_received_at, urgent.last_received_at)
        as last_received_at
      from vessel_states telemetry join vessel_urgent_states urgent using (vessel_id);

    -- Identifies resent records of the kinds that have no natural key.
    create table received_records (
      vessel_id uuid not null references vessels,
      record_hash text not null,
      primary key (vessel_id, record_hash)
    );

    -- No foreign key: it would cost a lookup for each row, and the writer already holds the
    -- lock on the vessel's state row. Frequent vacuums keep track queries index-only.
    create table position_reports (
      id bigint generated always as identity (cache 1000),
      vessel_id uuid not null,
      at timestamptz not null,
      lat double precision not null,
      lon double precision not null,
      sog_kn double precision,
      cog_deg double precision,
      heading_deg double precision,
      suspect boolean not null,
      -- True for the first fix stored in each minute.
      is_track_point boolean not null,
      primary key (vessel_id, at)
    ) with (
      autovacuum_vacuum_insert_scale_factor = 0,
      autovacuum_vacuum_insert_threshold = 500000
    );
    create index position_reports_track on position_reports (vessel_id, at)
      include (lat, lon, sog_kn, cog_deg, heading_deg, suspect) where is_track_point;

    create table routes (
      id uuid primary key default gen_random_uuid(),
      vessel_id uuid not null references vessels,
      name text not null,
      cross_track_limit_m integer,
      waypoints json not null,
      content_hash text not null,
      unique (vessel_id, content_hash)
    );

    create table voyages (
      id bigint primary key generated always as identity,
      vessel_id uuid not null references vessels,
      at timestamptz not null,
      destination text,
      eta timestamptz,
      active boolean not null,
      route_id uuid references routes
    );
    create index on voyages (vessel_id, at, id);

    create table user_chart_objects (
      id uuid primary key default gen_random_uuid(),
      vessel_id uuid not null references vessels,
      draw_order integer not null,
      kind text not null check (kind in ('line', 'area', 'mark')),
      label text not null,
      geometry json not null
    );
    create index on user_chart_objects (vessel_id);

    create table ais_targets (
      vessel_id uuid not null references vessels,
      mmsi text not null,
      at timestamptz not null,
      name text,
      lat double precision not null,
      lon double precision not null,
      sog_kn double precision,
      cog_deg double precision,
      primary key (vessel_id, mmsi)
    ) with (fillfactor = 50);

    create table weather_samples (
      vessel_id uuid not null references vessels,
      at timestamptz not null,
      wind_kn double precision,
      wind_dir_deg double precision,
      wave_m double precision,
      swell_m double precision,
      current_kn double precision,
      current_dir_deg double precision,
      primary key (vessel_id, at)
    );
  `.execute(db);
};
