-- Summed by start and end, `delta` is the number of shifts with those times that are not cancelled.
-- Writers only append here, so they never wait for each other.
create table shift_counts (
  company_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  delta integer not null
);
create index on shift_counts (company_id, start_at) include (end_at, delta);
call protect_company_table('shift_counts');

-- The trigger's argument is the sign.
create function count_changed_shifts() returns trigger language plpgsql as $$
begin
  insert into shift_counts
  select company_id, start_at, end_at, tg_argv[0]::integer * count(*) from changed_rows
  where state <> 'cancelled' group by company_id, start_at, end_at;
  return null;
end $$;

create function count_updated_shift() returns trigger language plpgsql as $$
begin
  insert into shift_counts
  select old.company_id, old.start_at, old.end_at, -1 where old.state <> 'cancelled'
  union all
  select new.company_id, new.start_at, new.end_at, 1 where new.state <> 'cancelled';
  return null;
end $$;

create trigger count_insert after insert on shifts referencing new table changed_rows
  for each statement execute function count_changed_shifts('1');
create trigger count_delete after delete on shifts referencing old table changed_rows
  for each statement execute function count_changed_shifts('-1');
create trigger count_update after update on shifts for each row
  when ((old.start_at, old.end_at, old.state = 'cancelled') <> (new.start_at, new.end_at, new.state = 'cancelled'))
  execute function count_updated_shift();

-- After the triggers, whose lock holds back the writes of a server that is still running.
insert into shift_counts
select company_id, start_at, end_at, count(*) from shifts
where state <> 'cancelled' group by company_id, start_at, end_at;
