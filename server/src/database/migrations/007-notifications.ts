export const notificationsSql = /* sql */ `
create table notification_cursors (
  plot_id uuid references plots,
  user_id uuid references users,
  sequence integer not null,
  locked_until timestamptz not null,
  primary key (plot_id, user_id)
) with (fillfactor = 70);
`;
