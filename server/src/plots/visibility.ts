import { ApiError } from '@plotside/contract';
import { sql } from 'kysely';
import type { Actor } from '../auth/sessions';
import type { Database } from '../database/connection';
import type { PlotRow } from '../database/tables/plots';
import { createDeletedAccountError } from '../users/repository';

/** The side of a plot's conversation. */
export type Side = 'farmer' | 'advisor';

export function getSide(actor: Actor): Side {
  return actor.role === 'farmer' ? 'farmer' : 'advisor';
}

export function requireSide(actor: Actor, side: Side): void {
  if (getSide(actor) !== side)
    throw new ApiError('forbidden', `The call requires the ${side} role`);
}

/** The SQL condition under which `actor` sees the query's `plots` row. */
export function canViewPlot(actor: Actor) {
  return sql<boolean>`can_view_plot(plots, ${actor.id}, ${actor.isPanelExpert})`;
}

export function selectVisiblePlot(database: Database, actor: Actor, plotId: string) {
  return database
    .selectFrom('plots')
    .selectAll()
    .where('id', '=', plotId)
    .where(canViewPlot(actor));
}

/** The same error for a missing and for a hidden entity, so that it reveals neither. */
export function createNotFoundError(): ApiError {
  return new ApiError('notFound', 'The id does not exist or is not visible to the caller');
}

/**
 * Locks the actor and then the plot, as `append_message` does. Until the transaction ends, the
 * account cannot be deleted and the farmer cannot be reassigned.
 */
export async function lockVisiblePlot(
  transaction: Database,
  actor: Actor,
  plotId: string,
): Promise<PlotRow> {
  await lockActor(transaction, actor);
  return selectVisiblePlot(transaction, actor, plotId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Blocks the deletion of the actor's account until the transaction ends. */
export function lockActor(transaction: Database, actor: Actor) {
  return transaction
    .selectFrom('users')
    .select(['language', 'timeZone'])
    .where('id', '=', actor.id)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createDeletedAccountError());
}
