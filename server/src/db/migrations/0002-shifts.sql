create type shift_state as enum ('assigned', 'confirmed', 'cancelled');

create table sites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text collate "und-x-icu" not null,
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  time_zone text,
  unique (company_id, id)
);
create index on sites (company_id, name, id);
call protect_company_table('sites');

create table shifts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  site_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  notes text not null default '',
  state shift_state not null default 'assigned',
  confirmed_at timestamptz,
  created_by uuid not null,
  version integer not null default 1,
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id),
  foreign key (company_id, created_by) references users (company_id, id),
  -- '1 day' would be 23 or 25 hours across a clock change.
  constraint shifts_length check (end_at > start_at and end_at <= start_at + interval '24 hours'),
  -- Deferrable, so that it is checked per statement and one update can swap two shifts.
  constraint shifts_no_overlap exclude using gist (user_id with =, tstzrange(start_at, end_at) with &&)
    where (state <> 'cancelled') deferrable
);
-- The included columns let planning read weeks of shifts from the indexes alone.
create index on shifts (user_id, start_at) include (end_at, company_id, site_id, state);
create index on shifts (company_id, start_at, id) include (end_at, site_id, user_id, state);
create index on shifts (site_id, user_id);
call protect_company_table('shifts');
create policy own_read on shifts for select using (user_id = (select caller_id()));
create policy own_update on shifts for update using (user_id = (select caller_id()));
create trigger restrict_employee_update before update on shifts
  for each row when (caller_role() = 'employee')
  execute function restrict_employee_update('state', 'confirmed_at');

create function reject_write() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = tg_argv[0];
end $$;

create trigger restrict_employee_transition before update on shifts
  for each row when (caller_role() = 'employee' and not (old.state = 'assigned' and new.state = 'confirmed'))
  execute function reject_write('An employee may only move a shift from assigned to confirmed');

-- LIMIT keeps this an index probe per site; without it the planner may hash all the caller's shifts.
create policy own_shift_read on sites for select using ((
  select true from shifts
  where shifts.site_id = sites.id and shifts.user_id = (select caller_id()) limit 1));
