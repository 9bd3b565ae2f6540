-- Unlike dynamic SQL, these statements are planned once per connection. The rows are paired by
-- position, because a join that was planned for one row would be quadratic for thousands.
create or replace function record_history() returns trigger language plpgsql as $$
declare
  befores jsonb[];
  afters jsonb[];
begin
  if tg_op <> 'INSERT' then
    befores := array(select to_jsonb(old_rows) from old_rows order by id);
  end if;
  if tg_op <> 'DELETE' then
    afters := array(select to_jsonb(new_rows) from new_rows order by id);
  end if;

  with diffs as materialized (
    select coalesce(after, before) as record, diff_rows(before, after, tg_argv) as changes
    from unnest(befores, afters) as pairs (before, after))
  insert into history (company_id, record_type, record_id, user_id, action, changes)
  select coalesce(record ->> 'company_id', record ->> 'id')::uuid, tg_table_name, (record ->> 'id')::uuid,
    (record ->> case tg_table_name when 'users' then 'id' else 'user_id' end)::uuid,
    case tg_op when 'INSERT' then 'created' when 'DELETE' then 'deleted' else 'updated' end, changes
  from diffs where changes is not null;
  return null;
end $$;
