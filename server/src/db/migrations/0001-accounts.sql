create extension if not exists btree_gist;
create extension if not exists unaccent;

-- The identity of a transaction lives in transaction-local settings. Without one, every policy
-- below denies access.
create function caller_role() returns text language sql stable parallel safe
  return coalesce(current_setting('app.role', true), '');
create function caller_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.user_id', true), '')::uuid;
create function caller_company_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.company_id', true), '')::uuid;
create function is_system() returns boolean language sql stable parallel safe
  return caller_role() = 'system';
-- Null unless the caller is a manager.
create function managed_company_id() returns uuid language sql stable parallel safe
  return case when caller_role() = 'manager' then caller_company_id() end;

-- Policies wrap each identity function in a subselect so that it runs once per query, not per row.
create procedure protect_table(target regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', target);
  execute format('create policy system_access on %s using ((select is_system()))', target);
end $$;

create procedure protect_company_table(target regclass) language plpgsql as $$
begin
  call protect_table(target);
  execute format(
    'create policy manager_access on %s using (company_id = (select managed_company_id()))', target);
end $$;

-- The trigger's arguments list the columns that an employee may change.
create function restrict_employee_update() returns trigger language plpgsql as $$
begin
  if to_jsonb(new) - tg_argv is distinct from to_jsonb(old) - tg_argv then
    raise insufficient_privilege using
      message = format('An employee may update only (%s) of %s', array_to_string(tg_argv, ', '), tg_table_name);
  end if;
  return new;
end $$;

create type user_role as enum ('employee', 'manager');
create type duty_status as enum ('ready', 'off');
create type mfa_method as enum ('totp', 'email');

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  warn_days integer not null default 30 check (warn_days >= 0)
);
call protect_table('companies');
create policy member_read on companies for select using (id = (select caller_company_id()));
create policy manager_update on companies for update using (id = (select managed_company_id()));

create table users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  email text not null constraint users_email_unique unique,
  role user_role not null default 'employee',
  full_name text collate "und-x-icu" not null,
  phone text not null default '',
  address text not null default '',
  emergency_contact text not null default '',
  guard_id text not null default '',
  duty_status duty_status not null default 'off',
  duty_status_since timestamptz not null,
  time_zone text,
  mfa_method mfa_method,
  active boolean not null default true,
  must_change_password boolean not null default true,
  created_at timestamptz not null,
  unique (company_id, id),
  check (role = 'employee' or mfa_method is distinct from 'email')
);
create index on users (company_id, full_name, id);
call protect_company_table('users');
create policy own_read on users for select using (id = (select caller_id()));
create policy own_update on users for update using (id = (select caller_id()));
create trigger restrict_employee_update before update on users
  for each row when (caller_role() = 'employee')
  execute function restrict_employee_update(
    'full_name', 'phone', 'address', 'emergency_contact', 'duty_status', 'duty_status_since', 'time_zone');

create table user_secrets (
  user_id uuid primary key references users,
  password_hash text not null,
  temporary_password_expires_at timestamptz,
  -- Raised by every password change and reset, which voids the sign-in tickets issued before it.
  version integer not null default 1,
  enrolling_method mfa_method,
  encrypted_totp_secret text,
  last_totp_step integer,
  mailed_code_hash text,
  mailed_code_sent_at timestamptz
);
call protect_table('user_secrets');

-- Keyed by email and not by user, so that an unknown address locks exactly like a known one.
create table sign_in_attempts (
  email text primary key,
  failure_count integer not null default 0,
  wrong_code_count integer not null default 0,
  locked_until timestamptz,
  attempted_at timestamptz not null
);
call protect_table('sign_in_attempts');
create policy manager_read on sign_in_attempts for select using (exists (
  select from users
  where users.email = sign_in_attempts.email and users.company_id = (select managed_company_id())));

-- Revoking a session deletes its row. An expired one stays while a push token refers to it.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  device_name text not null default ''
);
create index on sessions (user_id);
call protect_table('sessions');

-- Values that every server process must share, encrypted under APP_SECRET.
create table server_secrets (
  name text primary key,
  encrypted_value text not null
);
call protect_table('server_secrets');

-- Gives the transaction the identity that a token claims, if the database still agrees with it.
create function set_caller(
  claimed_session_id uuid,
  claimed_user_id uuid,
  claimed_company_id uuid,
  claimed_role user_role,
  request_time timestamptz
) returns void language plpgsql as $$
begin
  perform set_config('app.role', 'system', true);
  perform from sessions join users on users.id = sessions.user_id
  where sessions.id = claimed_session_id and sessions.expires_at > request_time
    and users.id = claimed_user_id and users.company_id = claimed_company_id
    and users.role = claimed_role and users.active;
  if not found then
    raise exception using errcode = 'SS401', message = 'The session is expired or revoked';
  end if;
  perform set_config('app.role', claimed_role::text, true),
    set_config('app.user_id', claimed_user_id::text, true),
    set_config('app.company_id', claimed_company_id::text, true),
    set_config('app.now', request_time::text, true);
end $$;
