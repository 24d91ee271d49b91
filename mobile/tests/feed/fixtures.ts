import { EMPTY_MESSAGE_CONTENT } from '@/store/views/feed-message';

export const PLOT_ID = 'plot';

export const farmer = {
  id: 'farmer',
  role: 'farmer',
  name: 'Demo Farmer',
  language: 'en',
  timeZone: 'UTC',
  advisor: { kind: 'technician', id: 'technician', name: 'Demo Technician', isAvailable: true },
};

export const FROM_FARMER = { senderId: farmer.id, senderName: farmer.name, senderKind: 'farmer' };

/** A sent text from the technician. */
export function createMessage(sequence, fields = {}) {
  return {
    ...EMPTY_MESSAGE_CONTENT,
    id: `message-${sequence}`,
    key: `message-${sequence}`,
    clientId: null,
    plotId: PLOT_ID,
    sequence,
    revision: sequence,
    senderId: 'technician',
    senderName: 'Demo Technician',
    senderKind: 'technician',
    kind: 'text',
    text: `Note ${sequence}`,
    season: '2026',
    composedAt: null,
    createdAt: '2026-06-10T09:41:00',
    ...fields,
  };
}
