-- Row-level security reads company_id, so an index without it cannot answer a query alone.
drop index shifts_site_id_start_at_user_id_state_idx;
create index on shifts (site_id, start_at) include (end_at, company_id, user_id, state);
create index on shifts (company_id, start_at, id) where state = 'assigned';

-- The role check spares a manager one index probe per site.
alter policy own_shift_read on sites using ((select caller_role() = 'employee') and (
  select true from shifts
  where shifts.site_id = sites.id and shifts.user_id = (select caller_id()) limit 1));

create index on users (company_id) where active is false;
create index on drafts (site_id, start_at);
create index on cover_needs (site_id);
create index on one_off_needs (site_id, start_at);

drop index documents_company_id_expires_on_idx;
create index on documents (company_id, expires_on, id);
create index on qualifications (company_id, valid_until, id);

create view qualification_renewals with (security_invoker) as
select qualifications.*, exists (
  select from qualifications later
  where later.user_id = qualifications.user_id and later.name = qualifications.name
    and (later.withdrawn_on is null or later.withdrawn_on = qualifications.withdrawn_on)
    and (coalesce(later.valid_until, 'infinity'), later.granted_on, later.id)
      > (coalesce(qualifications.valid_until, 'infinity'), qualifications.granted_on, qualifications.id)
) as is_renewed
from qualifications;

drop view dated_credentials, qualification_details;

create view qualification_details with (security_invoker) as
select renewals.*, greatest(companies.warn_days, qualification_names.warn_days) as warn_days
from qualification_renewals renewals
join qualification_names using (company_id, name)
join companies on companies.id = renewals.company_id;

-- The documents and qualifications whose expiry date still matters. PostgreSQL merges the two
-- tables in index order only while neither branch of the union has a join or a WHERE clause.
create view dated_credentials with (security_invoker) as
select credentials.id, kind, credentials.company_id, user_id, credentials.name, expires_on,
  greatest(companies.warn_days, names.warn_days) as warn_days
from (
  select id, 'document' as kind, company_id, user_id, title as name, expires_on,
    review <> 'rejected' and replaced_at is null as is_current
  from documents
  union all
  select id, 'qualification', company_id, user_id, name, valid_until, withdrawn_on is null and not is_renewed
  from qualification_renewals
) as credentials
join companies on companies.id = credentials.company_id
left join qualification_names names
  on kind = 'qualification' and (names.company_id, names.name) = (credentials.company_id, credentials.name)
where expires_on is not null and is_current;
