export const synchronizationSql = /* sql */ `
create table database_epoch (id uuid not null, origin text not null);
insert into database_epoch values (gen_random_uuid(), '');

-- Identifies where a row version was written. A restored dump inserts the row under another
-- transaction id, a database copy has another OID, and a point-in-time recovery starts a timeline.
create function describe_row_origin(transaction_id xid, table_oid oid)
returns text language sql as $$
  select concat_ws(':', transaction_id, table_oid, oid, left(pg_walfile_name(pg_current_wal_lsn()), 8))
  from pg_database where datname = current_database()
$$;

-- Returns an id that stays the same across restarts and changes after a restore.
create function get_database_epoch() returns uuid language plpgsql as $$
begin
  update database_epoch
  set id = gen_random_uuid(), origin = describe_row_origin(pg_current_xact_id()::xid, tableoid)
  where origin <> describe_row_origin(xmin, tableoid);
  return (select id from database_epoch);
end $$;

-- Holds the broadcasts of Socket.IO's cluster adapter that exceed a NOTIFY payload.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
`;
