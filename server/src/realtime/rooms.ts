import type { Actor } from '../auth/sessions';

const PANEL_ADVISOR_ID = 'panel';

/**
 * Rooms are per recipient, not per plot: each event is addressed to the farmer and the advisor on
 * the plot's row, so a new plot or a reassignment needs no change of rooms in any process.
 */
export function getRecipientRoom(userOrAdvisorId: string): string {
  return `recipient:${userOrAdvisorId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function listActorRooms(actor: Actor): string[] {
  const recipientIds = actor.isPanelExpert ? [actor.id, PANEL_ADVISOR_ID] : [actor.id];
  return [getSessionRoom(actor.sessionId), ...recipientIds.map(getRecipientRoom)];
}
