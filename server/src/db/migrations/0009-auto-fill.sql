create type shift_kind as enum ('day', 'late', 'night');
create type run_state as enum ('queued', 'running', 'finished', 'failed');

create table working_terms (
  user_id uuid primary key,
  company_id uuid not null,
  min_hours double precision,
  max_hours double precision,
  min_working_run integer,
  max_working_run integer,
  min_days_off_run integer,
  max_weekends integer,
  max_day_shifts integer,
  max_late_shifts integer,
  max_night_shifts integer,
  foreign key (company_id, user_id) references users (company_id, id)
);
call protect_company_table('working_terms');

create table wishes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  wants_to_work boolean not null,
  kind shift_kind,
  weekdays integer[] not null,
  from_date date not null,
  until_date date check (until_date >= from_date),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index on wishes (company_id, user_id);
call protect_company_table('wishes');
create policy own_access on wishes using (user_id = (select caller_id()));

create table auto_fill_runs (
  id uuid primary key default gen_random_uuid(),
  -- One run per company at a time.
  company_id uuid not null unique references companies,
  started_by uuid not null references users,
  from_date date not null,
  until_date date not null,
  site_ids uuid[],
  seed integer not null,
  state run_state not null default 'queued',
  progress double precision not null default 0,
  is_stop_requested boolean not null default false,
  heartbeat_at timestamptz not null default now(),
  assignments json,
  summary json
);
call protect_company_table('auto_fill_runs');
