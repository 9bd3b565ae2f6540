-- A report keeps the times that it was made for, because its shift can be moved or ended early.
alter table absences add start_at timestamptz, add end_at timestamptz;
update absences set start_at = shifts.start_at, end_at = shifts.end_at from shifts where shifts.id = shift_id;
alter table absences
  alter start_at set not null,
  alter end_at set not null,
  drop constraint absences_shift_id_user_id_key,
  add unique (shift_id, user_id, start_at, end_at);
drop index absences_company_id_reported_at_idx;
create index on absences (company_id, end_at);

-- Guards agree on each shift's person, site and times. Its version also changes with its notes.
alter table offers drop shift_version;
update offers set return_shift = (return_shift - 'version') || jsonb_build_object('siteId', shifts.site_id)
from shifts where shifts.id = (return_shift ->> 'id')::uuid;

-- A manager's offers are the company's. They stop being readable when that manager becomes an employee.
alter policy party_read on offers
  using ((user_id = (select caller_id()) and kind in ('handover', 'swap')) or exists (
    select from offer_recipients where offer_id = offers.id and user_id = (select caller_id())));

-- The column trigger restricts only employees, and this policy also applies to a manager's own row.
alter policy own_update on users
  with check (id = (select caller_id()) and company_id = (select caller_company_id()));
