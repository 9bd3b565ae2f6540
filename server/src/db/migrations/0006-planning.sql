alter table companies
  add min_rest_hours double precision not null default 11,
  add max_week_hours double precision not null default 48,
  add max_consecutive_days integer not null default 6;
call track_history('companies', 'name', 'time_zone', 'warn_days', 'min_rest_hours', 'max_week_hours', 'max_consecutive_days');

alter table sites
  add required_qualifications text[] not null default '{}',
  add instructions text not null default '',
  add phone text not null default '';
call track_history('sites', 'name', 'address', 'lat', 'lng', 'time_zone', 'required_qualifications', 'instructions', 'phone');

create index on shifts (site_id, start_at) include (user_id, state);

create table cover_needs (
  id uuid primary key,
  company_id uuid not null,
  site_id uuid not null,
  weekdays integer[] not null,
  start_time text not null,
  end_time text not null,
  headcount integer not null check (headcount > 0),
  from_date date not null,
  until_date date check (until_date >= from_date),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create index on cover_needs (company_id, site_id);
call protect_company_table('cover_needs');

create table one_off_needs (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  site_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  -- The shifts and drafts with the same times when this was added. They do not fill it.
  earlier_shift_ids uuid[] not null,
  foreign key (company_id, site_id) references sites (company_id, id)
);
create index on one_off_needs (company_id, start_at);
call protect_company_table('one_off_needs');

-- A table apart from shifts, with no policy for employees, so no query can show a guard a draft.
create table drafts (
  id uuid primary key,
  company_id uuid not null,
  user_id uuid not null,
  site_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at and end_at <= start_at + interval '24 hours'),
  notes text not null default '',
  version integer not null default 1,
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create index on drafts (company_id, start_at);
create index on drafts (user_id, start_at);
call protect_company_table('drafts');

-- A condition on is_draft, unlike one on state, lets the planner skip the other table.
create view roster_entries with (security_invoker) as
select id, company_id, user_id, site_id, start_at, end_at, notes, version, state::text, false as is_draft
from shifts where state <> 'cancelled'
union all
select id, company_id, user_id, site_id, start_at, end_at, notes, version, 'draft', true from drafts;

create type time_off_state as enum ('requested', 'approved', 'declined');

create table time_off (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  from_date date not null,
  until_date date not null check (until_date >= from_date),
  note text not null default '',
  state time_off_state not null default 'requested',
  foreign key (company_id, user_id) references users (company_id, id)
);
create index on time_off (company_id, until_date);
create index on time_off (user_id, until_date);
call protect_company_table('time_off');
create policy own_read on time_off for select using (user_id = (select caller_id()));
create policy own_insert on time_off for insert with check (user_id = (select caller_id()) and state = 'requested');
create policy own_delete on time_off for delete using (user_id = (select caller_id()) and state = 'requested');
call track_history('time_off', 'from_date', 'until_date', 'state');

create table rotations (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  crews jsonb not null,
  times jsonb not null
);
call protect_company_table('rotations');
