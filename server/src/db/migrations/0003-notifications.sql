create type push_platform as enum ('ios', 'android', 'web');

create table push_tokens (
  token text primary key,
  user_id uuid not null references users,
  -- The cascade ends pushes on sign-out, revocation and disabling.
  session_id uuid not null unique references sessions on delete cascade,
  platform push_platform not null,
  updated_at timestamptz not null
);
create index on push_tokens (user_id);
call protect_table('push_tokens');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  title text not null,
  body text not null,
  data jsonb not null,
  -- The other people whom the text names. Erasing one of them deletes the message.
  named_user_ids uuid[],
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, created_at, id);
call protect_table('notifications');
create policy own_read on notifications for select using (user_id = (select caller_id()));
create policy own_update on notifications for update using (user_id = (select caller_id()));
create trigger restrict_employee_update before update on notifications
  for each row when (caller_role() = 'employee')
  execute function restrict_employee_update('read_at');

-- The outbox: one row per notification and device, deleted once the push service has answered.
create table push_deliveries (
  id bigint generated always as identity primary key,
  notification_id uuid not null references notifications on delete cascade,
  token text not null references push_tokens on delete cascade,
  is_bulk boolean not null,
  failure_count integer not null default 0,
  due_at timestamptz not null default now()
);
create index on push_deliveries (is_bulk, id);
create index on push_deliveries (token);
create index on push_deliveries (notification_id);
call protect_table('push_deliveries');

create table push_receipts (
  id text primary key,
  token text not null,
  created_at timestamptz not null
);
call protect_table('push_receipts');
