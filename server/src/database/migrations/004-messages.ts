export const messagesSql = /* sql */ `
create type message_kind as enum
  ('text', 'photo', 'voice', 'recommendation', 'treatmentUpdate', 'system');
create type sender_kind as enum ('farmer', 'technician', 'panel');

create table messages (
  id uuid primary key,
  plot_id uuid not null references plots,
  sequence integer not null,
  revision integer not null,
  sender_id uuid not null references users,
  sender_kind sender_kind not null,
  sender_ordinal integer not null,
  client_id text collate "C",
  kind message_kind not null,
  text text,
  duration_sec double precision,
  waveform jsonb,
  is_sent_as_not_crop boolean not null default false,
  reply_to_message_id uuid references messages,
  reply_to_treatment_id uuid,
  event jsonb,
  ai_hint text,
  ai_candidates jsonb,
  is_redacted boolean not null default false,
  season text not null,
  composed_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (plot_id, sequence),
  unique (plot_id, revision),
  constraint messages_client_id_key unique (sender_id, client_id)
);
create index on messages (plot_id, sender_id, sequence) include (sender_ordinal);

create table media (
  key uuid primary key default gen_random_uuid(),
  uploader_id uuid not null references users,
  kind message_kind not null check (kind in ('photo', 'voice')),
  file_name text not null,
  content_type text not null,
  byte_count integer not null check (byte_count > 0),
  thumbnail_byte_count integer,
  width integer,
  height integer,
  placeholder text,
  is_crop boolean,
  confidence double precision check (confidence between 0 and 1),
  embedding bytea,
  message_id uuid references messages,
  position smallint,
  created_at timestamptz not null default now(),
  unique (message_id, position),
  check ((message_id is null) = (position is null)),
  check (num_nulls(is_crop, confidence, embedding) in (0, 3)),
  check (num_nulls(thumbnail_byte_count, width, height, placeholder)
    = case kind when 'photo' then 0 else 4 end)
);
create index on media (uploader_id);
create index on media (created_at) where message_id is null;

create table recommendations (
  id uuid primary key default gen_random_uuid(),
  plot_id uuid not null references plots,
  message_id uuid not null unique references messages,
  author_id uuid not null references users,
  diagnosis text not null check (diagnosis <> ''),
  treated_area_ha numeric check (treated_area_ha > 0),
  replaced_recommendation_id uuid unique references recommendations,
  is_original_applied boolean not null default false,
  withdrawn_at timestamptz(3),
  withdrawal_reason text,
  created_at timestamptz(3) not null,
  check (withdrawal_reason is null or withdrawn_at is not null)
);
create index on recommendations (plot_id);
create index on recommendations (author_id, created_at);

create table treatment_items (
  id uuid primary key default gen_random_uuid(),
  recommendation_id uuid not null references recommendations,
  plot_id uuid not null references plots,
  position smallint not null,
  product text not null check (product <> ''),
  dose numeric not null check (dose > 0),
  unit text not null check (unit in ('L/ha', 'kg/ha', 'mL/L', 'g/L')),
  timing_start date,
  timing_end date,
  notes text,
  water_volume numeric check (water_volume > 0), -- L/ha
  harvest_interval_days integer check (harvest_interval_days >= 0),
  reentry_interval_hours integer check (reentry_interval_hours >= 0),
  completed_at date,
  completed_note text,
  unique (recommendation_id, position),
  check (timing_start <= timing_end),
  check (completed_note is null or completed_at is not null)
);
create index on treatment_items (plot_id);

alter table messages add foreign key (reply_to_treatment_id) references treatment_items;
`;
