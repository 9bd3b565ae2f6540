-- The progress and then the result of saving an import, so that a lost response loses no password.
create table import_runs (
  id uuid not null,
  company_id uuid not null,
  started_by uuid not null,
  kind text not null,
  progress double precision not null default 0,
  updated_at timestamptz not null,
  summary json,
  encrypted_passwords text,
  primary key (started_by, id),
  foreign key (company_id, started_by) references users (company_id, id)
);
call protect_company_table('import_runs');
