import type { Database } from './connection';

/** Migration `n` takes `user_version` from `n` to `n + 1`. Append only. */
const MIGRATIONS = [
  `
  create table settings (key text primary key, value text not null);
  create table plots (id text primary key, data text not null);
  create table drafts (id text primary key, data text not null);
  create table outbox (position integer primary key, id text not null unique, data text not null);
  create table attachments (position integer primary key, id text not null unique, data text not null);

  create table messages (
    plot_id text not null,
    sequence integer not null,
    id text not null unique,
    client_id text,
    revision integer not null,
    sender_id text not null,
    sender_kind text not null,
    kind text not null,
    season text not null,
    data text not null,
    primary key (plot_id, sequence)
  );
  create index messages_by_client_id on messages (client_id);
  create index messages_by_kind on messages (plot_id, kind, sequence);
  create index messages_by_season on messages (plot_id, season, sequence);

  create table media_files (
    key text not null,
    variant text not null,
    name text not null,
    plot_id text not null,
    message_id text not null,
    size_bytes integer not null,
    used_at integer not null,
    primary key (key, variant)
  );
  create index media_files_by_message on media_files (message_id);
  `,
];

export async function migrateDatabase(database: Database): Promise<void> {
  // Overwrites deleted rows, so that redacted and signed-out content leaves the file.
  await database.read((sql) => sql.execAsync('pragma secure_delete = on'));
  await database.write(async (sql) => {
    const [row] = await sql.getAllAsync<{ user_version: number }>('pragma user_version', []);
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < (row?.user_version ?? 0)) continue;
      await sql.execAsync(`${migration} pragma user_version = ${index + 1};`);
    }
  });
}
