export const PLOT_ID = 'plot';

export const farmer = {
  id: 'farmer',
  role: 'farmer',
  name: 'Demo Farmer',
  language: 'en',
  timeZone: 'UTC',
  advisor: { kind: 'technician', name: 'Demo Technician', isAvailable: true },
};

export const FROM_FARMER = { senderId: farmer.id, senderName: farmer.name, senderKind: 'farmer' };

/** A sent text from the technician. */
export function createMessage(sequence, fields = {}) {
  return {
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
    mediaKeys: [],
    media: [],
    durationSec: null,
    cropCheck: null,
    replyToMessageId: null,
    replyToTreatmentId: null,
    recommendation: null,
    event: null,
    isRedacted: false,
    season: '2026',
    composedAt: null,
    createdAt: '2026-06-10T09:41:00',
    ...fields,
  };
}
