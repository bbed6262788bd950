import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table organisations (
      id uuid primary key default gen_random_uuid(),
      name text not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      email text not null unique,
      display_name text not null,
      role text not null check (role in ('operator', 'admin')),
      agreement_valid_until date not null,
      -- The service's operator and the administrators write separate columns, so that an
      -- administrator cannot undo the operator's decision.
      service_status text not null default 'active'
        check (service_status in ('active', 'needsUpdate', 'suspended')),
      suspended_by_admin boolean not null default false,
      account_status text not null generated always as
        (case when suspended_by_admin then 'suspended' else service_status end) stored,
      password_hash text not null,
      must_change_password boolean not null,
      -- Only the preferences that the user has set. The contract holds the defaults.
      preferences jsonb not null default '{}'
    );
    create index on users (org_id);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      token_hash text not null unique,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table password_attempts (
      id bigint primary key generated always as identity,
      email_hash text not null,
      network cidr not null,
      at timestamptz not null
    );
    create index on password_attempts (email_hash);
    create index on password_attempts (network);

    create function reject_change() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only', tg_table_name;
    end $$;

    create table audit_entries (
      id bigint primary key generated always as identity,
      org_id uuid not null references organisations,
      at timestamptz not null,
      actor_name text,
      action text not null,
      subject_name text not null,
      changes jsonb not null
    );
    create index on audit_entries (org_id, id);
    create trigger append_only before update or delete on audit_entries
      for each statement execute function reject_change();
  `.execute(db);
};
