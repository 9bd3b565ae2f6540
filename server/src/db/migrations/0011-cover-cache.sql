-- A cache of each site's computed cover. Its tables are unlogged, so a crash empties all of them.

-- The rows of the next two tables are valid only on the dates that this one lists for their site.
create unlogged table cached_sites (
  site_id uuid primary key,
  company_id uuid not null,
  dates datemultirange not null
);
create index on cached_sites (company_id);
call protect_company_table('cached_sites');

create unlogged table cached_cover_days (
  company_id uuid not null,
  site_id uuid not null,
  date date not null,
  needed_count integer not null,
  filled_count integer not null,
  vacancy_count integer not null,
  primary key (site_id, date)
);
create index on cached_cover_days (company_id, date);
call protect_company_table('cached_cover_days');

create unlogged table cached_vacancies (
  id uuid not null,
  company_id uuid not null,
  site_id uuid not null,
  date date not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  is_one_off boolean not null
);
create index on cached_vacancies (site_id, date);
create index on cached_vacancies (company_id, start_at, id);
create index on cached_vacancies (company_id, date, start_at, id);
call protect_company_table('cached_vacancies');

-- The sites whose cached cover is out of date. Writers only append here, so they never wait for a
-- reader or for each other.
create unlogged table cover_changes (
  company_id uuid not null,
  site_id uuid not null
);
create index on cover_changes (company_id);
call protect_company_table('cover_changes');

create function mark_sites_of_rows() returns trigger language plpgsql as $$
begin
  insert into cover_changes select distinct company_id, site_id from changed_rows;
  return null;
end $$;

create function mark_sites_of_update() returns trigger language plpgsql as $$
begin
  insert into cover_changes values (old.company_id, old.site_id), (new.company_id, new.site_id);
  return null;
end $$;

create procedure track_cover(target regclass, update_condition text default 'true') language plpgsql as $$
begin
  execute format('create trigger mark_cover_insert after insert on %s referencing new table changed_rows
    for each statement execute function mark_sites_of_rows()', target);
  execute format('create trigger mark_cover_delete after delete on %s referencing old table changed_rows
    for each statement execute function mark_sites_of_rows()', target);
  execute format('create trigger mark_cover_update after update on %s
    for each row when (%s) execute function mark_sites_of_update()', target, update_condition);
end $$;

call track_cover('cover_needs');
call track_cover('one_off_needs');
call track_cover('drafts');
-- Confirming, the most frequent write, changes no cover.
call track_cover('shifts', $$(old.user_id, old.site_id, old.start_at, old.end_at, old.state = 'cancelled')
  <> (new.user_id, new.site_id, new.start_at, new.end_at, new.state = 'cancelled')$$);

create function mark_sites_of_user() returns trigger language plpgsql as $$
begin
  insert into cover_changes select distinct company_id, site_id from roster_entries where user_id = new.id;
  return null;
end $$;
create trigger mark_cover_update after update of active on users
  for each row when (old.active <> new.active) execute function mark_sites_of_user();

create function mark_sites_of_zone() returns trigger language plpgsql as $$
begin
  insert into cover_changes select company_id, id from sites where new.id in (id, company_id);
  return null;
end $$;
create trigger mark_cover_update after update of time_zone on sites
  for each row when (old.time_zone is distinct from new.time_zone) execute function mark_sites_of_zone();
create trigger mark_cover_update after update of time_zone on companies
  for each row when (old.time_zone <> new.time_zone) execute function mark_sites_of_zone();
