alter table companies
  add night_start_time text not null default '22:00',
  add night_end_time text not null default '06:00',
  add holiday_region text;
call track_history('companies', 'name', 'time_zone', 'warn_days', 'min_rest_hours', 'max_week_hours',
  'max_consecutive_days', 'night_start_time', 'night_end_time', 'holiday_region');

create table calendar_links (
  user_id uuid primary key,
  company_id uuid not null,
  token_hash text not null unique,
  created_at timestamptz not null,
  foreign key (company_id, user_id) references users (company_id, id)
);
call protect_company_table('calendar_links');
create policy own_access on calendar_links using (user_id = (select caller_id()));

-- Reports leave out the shifts that start within these, also after the account is enabled again.
create table disabled_periods (
  company_id uuid not null,
  user_id uuid not null,
  from_at timestamptz not null,
  until_at timestamptz,
  foreign key (company_id, user_id) references users (company_id, id)
);
create index on disabled_periods (user_id);
call protect_company_table('disabled_periods');

create function record_activation() returns trigger language plpgsql as $$
declare
  changed_at timestamptz := coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());
begin
  if new.active then
    update disabled_periods set until_at = changed_at where user_id = new.id and until_at is null;
  else
    insert into disabled_periods values (new.company_id, new.id, changed_at);
    delete from calendar_links where user_id = new.id;
  end if;
  return null;
end $$;

create trigger record_activation after update of active on users
  for each row when (old.active <> new.active) execute function record_activation();
