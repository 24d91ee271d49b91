import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** The required settings. Tests that make a connection replace its URL. */
export const MINIMAL_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1:0/plotside',
  MEDIA_DIRECTORY: tmpdir(),
  SMTP_URL: 'smtp://127.0.0.1:0',
  SMTP_FROM: 'codes@example.com',
  PUSH_GATEWAY_URL: 'http://127.0.0.1:0/api/push',
};

/** Returns the trimmed standard output. A failure rejects with `code` and `stderr`. */
export async function runProgram([file, ...args], environment = {}) {
  const options = { cwd: ROOT_DIRECTORY, env: { PATH: process.env.PATH, ...environment } };
  return (await promisify(execFile)(file, args, options)).stdout.trim();
}
