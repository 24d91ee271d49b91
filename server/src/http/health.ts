import { ApiError } from '@plotside/contract';
import { sql } from 'kysely';
import type { RouteHandlers } from './route-handlers';

export const healthHandlers = {
  async getHealth({ database }) {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError('serviceUnavailable', 'The database does not answer');
    });
    return { status: 'ok' };
  },
} satisfies Partial<RouteHandlers>;
