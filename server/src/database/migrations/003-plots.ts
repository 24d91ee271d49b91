export const plotsSql = /* sql */ `
-- No column that an append changes is indexed, so its update stays on the row's page.
create table plots (
  id uuid primary key default gen_random_uuid(),
  farmer_id uuid not null references users,
  advisor_id text,
  name text not null,
  crop text not null,
  crop_id text,
  variety text,
  area_ha numeric check (area_ha > 0),
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  closed_at timestamptz(3),
  archived boolean not null default false,
  is_read_only boolean not null default false,
  version integer not null default 1,
  revision integer not null default 0,
  last_sequence integer not null default 0,
  last_report_sequence integer not null default 0,
  correction_sequence integer not null default 0,
  awaiting_reply_since timestamptz(3),
  notification_due_at timestamptz,
  created_at timestamptz(3) not null default now(),
  check ((lat is null) = (lng is null))
) with (fillfactor = 60);
create index on plots (farmer_id);
create index on plots (advisor_id);

-- The one visibility rule, for HTTP, sockets and media. The planner inlines it.
create function can_view_plot(plot plots, viewer_id uuid, is_panel_expert boolean)
returns boolean language sql stable as $$
  select plot.farmer_id = viewer_id
    or plot.advisor_id = viewer_id::text
    or (is_panel_expert and plot.advisor_id = 'panel')
$$;

-- The advisor is copied to the plot's row, so that the row lock orders a reassignment against
-- every write that checks visibility.
create function copy_advisor_to_plots() returns trigger language plpgsql as $$
begin
  perform from plots where farmer_id = new.farmer_id order by id for no key update;
  update plots set advisor_id = new.advisor_id, version = version + 1
  where farmer_id = new.farmer_id;
  return null;
end $$;

create trigger copy_advisor_to_plots after update on assignments for each row
when (old.advisor_id is distinct from new.advisor_id) execute function copy_advisor_to_plots();

create table read_cursors (
  plot_id uuid references plots,
  user_id uuid references users,
  sequence integer not null check (sequence > 0),
  primary key (plot_id, user_id)
) with (fillfactor = 70);
create index on read_cursors (user_id);
`;
