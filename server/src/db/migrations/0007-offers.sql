-- Apart from the shift, so that whoever takes it over cannot read the reason.
create table absences (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  shift_id uuid not null references shifts,
  reason text not null,
  reported_at timestamptz not null,
  unique (shift_id, user_id),
  foreign key (company_id, user_id) references users (company_id, id)
);
create index on absences (company_id, reported_at);
create index on absences (user_id);
call protect_company_table('absences');
create policy own_read on absences for select using (user_id = (select caller_id()));
create policy own_delete on absences for delete using (user_id = (select caller_id()));
create policy own_insert on absences for insert
  with check (user_id = (select caller_id()) and exists (select from shifts where shifts.id = shift_id));

create type offer_kind as enum ('vacancy', 'call_out', 'handover', 'swap');
create type offer_state as enum ('open', 'awaiting_approval', 'filled', 'declined', 'withdrawn');
create type offer_answer as enum ('accepted', 'declined');

-- An offer carries copies of the names that it shows, so it opens no site, shift or profile.
create table offers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  kind offer_kind not null,
  state offer_state not null default 'open',
  -- Who made it: a manager, or the guard who hands over or swaps.
  user_id uuid not null,
  user_name text not null,
  created_at timestamptz not null,
  site_id uuid not null,
  site_name text not null,
  site_address text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  headcount integer not null default 1,
  note text not null default '',
  vacancy_id uuid,
  -- The shift that changes hands, or whose release left the vacancy.
  shift_id uuid references shifts,
  shift_version integer,
  -- The colleague's half of a swap.
  return_shift jsonb,
  unique (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create index on offers (company_id, end_at);
create index on offers (vacancy_id);
call protect_company_table('offers');

create table offer_recipients (
  company_id uuid not null,
  offer_id uuid not null,
  user_id uuid not null,
  user_name text not null,
  answer offer_answer,
  answered_at timestamptz,
  minutes_to_arrival integer,
  -- The shift that their answer got them.
  shift_id uuid references shifts,
  primary key (offer_id, user_id),
  foreign key (company_id, offer_id) references offers (company_id, id) on delete cascade,
  foreign key (company_id, user_id) references users (company_id, id)
);
create index on offer_recipients (user_id);
call protect_company_table('offer_recipients');
create policy own_read on offer_recipients for select using (user_id = (select caller_id()));
create policy party_read on offers for select
  using (user_id = (select caller_id()) or exists (
    select from offer_recipients where offer_id = offers.id and user_id = (select caller_id())));

create table shift_reminders (
  shift_id uuid not null references shifts,
  user_id uuid not null,
  start_at timestamptz not null,
  primary key (shift_id, user_id, start_at)
);
call protect_table('shift_reminders');
