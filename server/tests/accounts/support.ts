import { randomUUID } from 'node:crypto';
import { normalizeContact } from '@plotside/contract';
import { ApiClient } from '@plotside/dev/testing/api-client';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { waitUntil } from '../support/conversation';

export const createContact = () => `${randomUUID()}@example.com`;

export const waitForEvent = (socket, event) =>
  new Promise((resolve) => socket.once(event, resolve));

export async function runSql(server, statement) {
  return (await sql.raw(statement).execute(server.context.database)).rows;
}

/** Runs every waiting job at once, as if its delay had passed, and waits for the queue to empty. */
export async function drainJobs(server) {
  await runSql(server, `update messages set created_at = created_at - interval '1 minute'`);
  await runSql(server, 'update plots set notification_due_at = null');
  await waitUntil(async () => {
    await runSql(
      server,
      `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now()),
        pg_notify('jobs:insert', '')`,
    );
    expect(
      await runSql(server, 'select task_identifier, last_error from graphile_worker.jobs'),
    ).toEqual([]);
  });
}

export async function requestCode(server, contact, fields = {}) {
  await server.anonymousClient.callRoute('requestOtp', { body: { contact, ...fields } });
  return server.otpSender.getLatestCode(normalizeContact(contact).address);
}

export function verifyCode(server, contact, code) {
  return server.anonymousClient.callRoute('verifyOtp', { body: { contact, code } });
}

export async function signIn(server, contact, fields = {}) {
  const { token, user } = await verifyCode(
    server,
    contact,
    await requestCode(server, contact, fields),
  );
  return Object.assign(new ApiClient(server.url, token), { id: user.id, user, contact });
}

export async function createCooperative(server) {
  const admin = await server.createAccount('admin');
  const { cooperativeId } = admin;
  const technician = await server.createAccount('technician', { cooperativeId });
  const colleague = await server.createAccount('technician', {
    cooperativeId,
    name: 'Demo Colleague',
  });
  const farmer = await server.createAccount('farmer', { advisor: technician });
  return { cooperativeId, admin, technician, colleague, farmer };
}

export async function listPlotIds(client) {
  return (await client.callRoute('listPlots')).plots.map(({ id }) => id);
}

/** Returns every row of every table as text, the job queue's included. */
export async function dumpTables(server) {
  const tables = await runSql(
    server,
    `select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await runSql(server, `select entry::text from ${name} entry order by 1`);
  }
  return rowsByTable;
}
