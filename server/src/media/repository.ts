import type { Actor } from '../auth/sessions';
import type { Database } from '../database/connection';
import { canViewPlot } from '../plots/visibility';

/** An upload is its uploader's alone until it is attached; then it follows its message's plot. */
export function selectVisibleMedia(database: Database, actor: Actor, key: string) {
  return database
    .selectFrom('media')
    .leftJoin('messages', 'messages.id', 'media.messageId')
    .leftJoin('plots', 'plots.id', 'messages.plotId')
    .where('key', '=', key)
    .where((eb) =>
      eb.or([eb('messageId', 'is', null).and('uploaderId', '=', actor.id), canViewPlot(actor)]),
    );
}
