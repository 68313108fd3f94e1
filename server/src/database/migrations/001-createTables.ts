import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const createTables: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        created_at timestamptz not null default now()
      );
      create index users_anonymous on users (created_at) where email is null;

      create table sessions (
        token_hash bytea primary key,
        user_id uuid not null references users on delete cascade,
        expires_at timestamptz not null
      );
      create index sessions_user_id on sessions (user_id);
      create index sessions_expires_at on sessions (expires_at);

      create table sign_in_codes (
        email_hash bytea primary key,
        code_hash bytea not null,
        attempt_count integer not null,
        expires_at timestamptz not null
      );

      create table rate_limits (
        key_hash bytea primary key,
        request_count integer not null,
        expires_at timestamptz not null
      );

      -- A status only ever changes to a later value of this list.
      create type payment_status as enum ('OPEN', 'PENDING', 'REJECTED', 'PAID', 'REFUNDED');
      create table payments (
        id text primary key,
        user_id uuid references users on delete set null,
        status payment_status not null default 'OPEN',
        checkout_url text not null,
        is_refund_due boolean not null default false,
        next_sync_at timestamptz,
        created_at timestamptz not null default now()
      );
      create index payments_user_id on payments (user_id);
      create index payments_next_sync_at on payments (next_sync_at) where next_sync_at is not null;
      create unique index payments_one_current_per_user on payments (user_id)
        where status in ('OPEN', 'PENDING', 'PAID');

      create table feedback (
        id uuid primary key default gen_random_uuid(),
        kind text not null,
        body text not null,
        reply_address text,
        attempt_count integer not null default 0,
        next_attempt_at timestamptz not null default now()
      );

      create table images (
        upstream_url text primary key,
        png bytea,
        expires_at timestamptz not null
      );
    `.execute(database);
  },
};
