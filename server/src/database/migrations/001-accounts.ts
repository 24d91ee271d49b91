export const accountsSql = /* sql */ `
create table cooperatives (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('farmer', 'technician', 'admin')),
  name text not null default '',
  contact text unique,
  language text not null default 'en',
  time_zone text not null default 'UTC',
  cooperative_id uuid references cooperatives,
  is_panel_expert boolean not null default false,
  notify_messages boolean not null default true,
  notify_treatments boolean not null default true,
  notify_plot_closed boolean not null default true,
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  check ((contact is null) = (deleted_at is not null)),
  check (not is_panel_expert or (role = 'technician' and cooperative_id is null))
);
create index on users (cooperative_id);
create index on users (id) where is_panel_expert;

create table assignments (
  farmer_id uuid primary key references users,
  advisor_kind text not null check (advisor_kind in ('technician', 'panel')),
  technician_id uuid references users,
  advisor_id text generated always as
    (case when advisor_kind = 'panel' then 'panel' else technician_id::text end) stored,
  since timestamptz not null default now(),
  check (advisor_kind = 'technician' or technician_id is null)
);
create index on assignments (advisor_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  created_at timestamptz not null default now()
);
create index on sessions (user_id);

create table devices (
  push_token text primary key,
  platform text not null check (platform in ('android', 'ios')),
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade
);
create index on devices (user_id);
create index on devices (session_id);

create table invites (
  id uuid primary key default gen_random_uuid(),
  code text not null unique check (length(code) = 8),
  role text not null check (role in ('farmer', 'technician', 'admin', 'expert')),
  contact text not null,
  language text not null,
  cooperative_id uuid references cooperatives,
  technician_id uuid references users,
  inviter_id uuid references users,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'expired')),
  expires_at timestamptz not null,
  created_at timestamptz not null default now()
);
create index on invites (contact);
create index on invites (cooperative_id, created_at);
create index on invites (technician_id, created_at);

create table one_time_codes (
  id uuid primary key default gen_random_uuid(),
  contact text not null,
  code_hash bytea not null,
  invite_code text,
  language text not null,
  attempt_count integer not null,
  consumer_client_id text,
  expires_at timestamptz not null
);
create index on one_time_codes (contact);
`;
