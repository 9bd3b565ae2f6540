create type document_type as enum ('certificate', 'training', 'contract', 'other');
create type review_state as enum ('pending', 'approved', 'rejected');
create type mime_type as enum ('application/pdf', 'image/jpeg');
create type deletion_state as enum ('open', 'done');

create table documents (
  id uuid primary key,
  company_id uuid not null,
  user_id uuid not null,
  type document_type not null,
  title text not null,
  issued_on date,
  expires_on date check (expires_on >= issued_on),
  file_key text not null unique check (file_key = 'company/' || company_id || '/user/' || user_id || '/' || id),
  mime_type mime_type not null,
  size_bytes integer not null,
  review review_state not null default 'pending',
  reject_reason text check ((review = 'rejected') = (reject_reason is not null)),
  uploaded_at timestamptz not null,
  replaces_id uuid,
  replaced_at timestamptz,
  unique (user_id, id),
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (user_id, replaces_id) references documents (user_id, id) on delete set null (replaces_id)
);
create index on documents (company_id, uploaded_at, id);
create index on documents (company_id, uploaded_at, id) where review = 'pending';
create index on documents (company_id, expires_on);
call protect_company_table('documents');
create policy own_read on documents for select using (user_id = (select caller_id()));
create policy own_insert on documents for insert with check (user_id = (select caller_id()) and review = 'pending');
create policy own_delete on documents for delete using (user_id = (select caller_id()) and review <> 'approved');

-- Files that no document refers to. Only a file listed here is ever deleted, so a server that is
-- started on an empty or older database deletes nothing.
create table unattached_files (
  file_key text primary key,
  delete_after timestamptz not null,
  -- Set once the file is complete and can be attached.
  mime_type mime_type,
  size_bytes integer
);
call protect_table('unattached_files');

create table qualification_names (
  company_id uuid not null references companies,
  name text not null,
  name_key text not null,
  warn_days integer not null default 0,
  primary key (company_id, name),
  unique (company_id, name_key)
);
call protect_company_table('qualification_names');
create policy member_read on qualification_names for select using (company_id = (select caller_company_id()));

create table qualifications (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  name text not null,
  granted_on date not null,
  valid_until date check (valid_until >= granted_on),
  withdrawn_on date,
  recorded_by uuid not null,
  recorded_at timestamptz not null,
  foreign key (company_id, user_id) references users (company_id, id),
  foreign key (company_id, recorded_by) references users (company_id, id),
  foreign key (company_id, name) references qualification_names
);
create index on qualifications (user_id, name);
create index on qualifications (company_id, name);
call protect_company_table('qualifications');
create policy own_read on qualifications for select using (user_id = (select caller_id()));

create view qualification_details with (security_invoker) as
select qualifications.*,
  greatest(companies.warn_days, qualification_names.warn_days) as warn_days,
  exists (
    select from qualifications later
    where later.user_id = qualifications.user_id and later.name = qualifications.name
      and (later.withdrawn_on is null or later.withdrawn_on = qualifications.withdrawn_on)
      and (coalesce(later.valid_until, 'infinity'), later.granted_on, later.id)
        > (coalesce(qualifications.valid_until, 'infinity'), qualifications.granted_on, qualifications.id)
  ) as is_renewed
from qualifications
join qualification_names using (company_id, name)
join companies on companies.id = qualifications.company_id;

-- The documents and qualifications whose expiry date still matters.
create view dated_credentials with (security_invoker) as
select documents.id, 'document' as kind, company_id, user_id, title as name, expires_on, warn_days
from documents join companies on companies.id = documents.company_id
where expires_on is not null and review <> 'rejected' and replaced_at is null
union all
select id, 'qualification', company_id, user_id, name, valid_until, warn_days
from qualification_details
where valid_until is not null and withdrawn_on is null and not is_renewed;

-- Keyed by the date too, so that a corrected expiry date gets its own warnings, and by the kind,
-- because a client chooses a document's id and could reuse that of a qualification.
create table expiry_warnings (
  kind text not null,
  credential_id uuid not null,
  expires_on date not null,
  days_left integer not null,
  primary key (credential_id, kind, expires_on)
);
call protect_table('expiry_warnings');

alter table users add deletion_requested_at timestamptz;

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  requested_at timestamptz not null,
  state deletion_state not null default 'open',
  foreign key (company_id, user_id) references users (company_id, id)
);
create unique index on deletion_requests (user_id) where state = 'open';
call protect_company_table('deletion_requests');
create policy own_read on deletion_requests for select using (user_id = (select caller_id()));
create policy own_insert on deletion_requests for insert with check (user_id = (select caller_id()) and state = 'open');
