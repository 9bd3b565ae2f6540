create table history (
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity primary key,
  company_id uuid not null,
  occurred_at timestamptz not null default coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()),
  -- Null for an operator command.
  actor_id uuid default caller_id(),
  -- The name of the table that `record_id` is in.
  record_type text not null,
  record_id uuid not null,
  -- The person whom the record is about.
  user_id uuid,
  action text not null,
  -- {"column": [before, after]}
  changes jsonb not null default '{}'
);
create index on history (record_id, sequence);
create index on history (user_id, sequence) where record_type <> 'shifts';
call protect_table('history');
create policy manager_read on history for select using (company_id = (select managed_company_id()));
-- No user can write history directly, and none can change or delete it.
create policy trigger_insert on history for insert with check (pg_trigger_depth() > 0);

-- Null when nothing differs.
create function diff_rows(before jsonb, after jsonb, columns text[]) returns jsonb language sql immutable
  return (
    select jsonb_object_agg(name, jsonb_build_array(before -> name, after -> name))
    from unnest(columns) name
    where coalesce(before ->> name, '') <> coalesce(after ->> name, ''));

-- The trigger's arguments list the recorded columns. It runs once per statement, which keeps
-- publishing thousands of shifts to one insert.
create function record_history() returns trigger language plpgsql as $$
begin
  execute format($sql$
    with pairs (before, after) as materialized (%s),
    diffs as materialized (select coalesce(after, before) as record, diff_rows(before, after, $1) as changes from pairs)
    insert into history (company_id, record_type, record_id, user_id, action, changes)
    select coalesce(record ->> 'company_id', record ->> 'id')::uuid, $2, (record ->> 'id')::uuid,
      (record ->> case $2 when 'users' then 'id' else 'user_id' end)::uuid, $3, changes
    from diffs where changes is not null
  $sql$, case tg_op
    when 'INSERT' then 'select null::jsonb, to_jsonb(new_rows) from new_rows'
    when 'DELETE' then 'select to_jsonb(old_rows), null::jsonb from old_rows'
    else 'select to_jsonb(old_rows), to_jsonb(new_rows) from old_rows join new_rows using (id)'
  end)
  using tg_argv, tg_table_name::text, case tg_op when 'INSERT' then 'created' when 'DELETE' then 'deleted' else 'updated' end;
  return null;
end $$;

create procedure track_history(target regclass, variadic columns text[]) language plpgsql as $$
declare
  action text := format('for each statement execute function record_history(%s)',
    (select string_agg(quote_literal(name), ', ') from unnest(columns) name));
begin
  execute format('create or replace trigger record_insert after insert on %s referencing new table new_rows %s', target, action);
  execute format('create or replace trigger record_update after update on %s referencing old table old_rows new table new_rows %s', target, action);
  execute format('create or replace trigger record_delete after delete on %s referencing old table old_rows %s', target, action);
end $$;

call track_history('companies', 'name', 'time_zone', 'warn_days');
call track_history('users', 'email', 'role', 'full_name', 'phone', 'address', 'emergency_contact', 'guard_id', 'active', 'deletion_requested_at');
call track_history('sites', 'name', 'address', 'lat', 'lng', 'time_zone');
call track_history('shifts', 'user_id', 'site_id', 'start_at', 'end_at', 'notes', 'state');
call track_history('qualifications', 'name', 'granted_on', 'valid_until', 'withdrawn_on');
call track_history('documents', 'title', 'issued_on', 'expires_on', 'review', 'reject_reason', 'replaced_at');
