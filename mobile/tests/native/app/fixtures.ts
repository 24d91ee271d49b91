import { randomUUID } from 'node:crypto';
import { EMPTY_MESSAGE_CONTENT } from '@/store/views/feed-message';

const CREATED_AT = '2026-06-10T09:41:00.000Z';

function createUser(role, name, fields = {}) {
  return {
    id: randomUUID(),
    role,
    name,
    phone: '+254712345678',
    email: null,
    language: 'en',
    timeZone: 'Africa/Nairobi',
    farmerType: null,
    cooperativeId: randomUUID(),
    cooperativeName: 'Demo Cooperative',
    isPanelExpert: false,
    advisor: null,
    pendingInvite: null,
    notificationSettings: { messages: true, treatments: true, plotClosed: false },
    createdAt: CREATED_AT,
    ...fields,
  };
}

const technician = createUser('technician', 'Demo Technician');
const admin = createUser('admin', 'Demo Admin');
const farmer = createUser('farmer', 'Demo Farmer', {
  farmerType: 'cooperative',
  advisor: { kind: 'technician', id: technician.id, name: technician.name, isAvailable: true },
});

/** The signed-in user of each screen group. */
export const users = {
  signedOut: null,
  profileSetup: { ...farmer, name: '' },
  farmer,
  technician,
  admin,
};

export const plotId = randomUUID();

let lastSequence = 0;

function createMessage(sender, kind, fields) {
  const sequence = ++lastSequence;
  return {
    ...EMPTY_MESSAGE_CONTENT,
    id: randomUUID(),
    clientId: randomUUID(),
    plotId,
    sequence,
    revision: sequence,
    senderId: sender.id,
    senderName: sender.name,
    senderKind: sender.role,
    kind,
    mediaKeys: fields.media?.map(({ key }) => key) ?? [],
    season: '2026',
    composedAt: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

function createMedia(fields) {
  const emptyMedia = { width: null, height: null, placeholder: null, waveform: null };
  return { key: randomUUID(), cropCheck: null, ...emptyMedia, ...fields };
}

function createRecommendationMessage(diagnosis, itemFields, withdrawalReason = null) {
  const [id, messageId] = [randomUUID(), randomUUID()];
  const items = itemFields.map((fields) => ({
    id: randomUUID(),
    recommendationId: id,
    plotId,
    dose: 2,
    unit: 'L/ha',
    timingStart: '2026-06-10',
    timingEnd: '2026-06-15',
    notes: 'Spray in the evening',
    waterVolumeLPerHa: 200,
    harvestIntervalDays: 14,
    reentryIntervalHours: 24,
    status: fields.completedAt ? 'completed' : 'planned',
    completedAt: null,
    completedNote: null,
    ...fields,
  }));
  return createMessage(technician, 'recommendation', {
    id: messageId,
    recommendation: {
      id,
      plotId,
      messageId,
      authorId: technician.id,
      diagnosis,
      treatedAreaHa: 0.5,
      items,
      withdrawnAt: withdrawalReason && CREATED_AT,
      withdrawalReason,
      replacedRecommendationId: null,
      isOriginalApplied: false,
      createdAt: CREATED_AT,
    },
  });
}

export const photoMessage = createMessage(farmer, 'photo', {
  text: 'Spots on the lower leaves',
  media: ['crop', 'notCrop'].map((cropCheck) =>
    createMedia({ width: 1600, height: 1200, cropCheck }),
  ),
  cropCheck: 'notCrop',
  aiHint: 'anthracnose',
  aiCandidates: [{ condition: 'anthracnose', confidence: 0.82 }],
});
const withdrawnMessage = createRecommendationMessage('Rust', [{ product: 'Sulfur' }], 'Wrong plot');
const planMessage = createRecommendationMessage('Leaf blight', [
  { product: 'Copper fungicide' },
  { product: 'Neem oil', completedAt: '2026-06-11' },
]);
export const { recommendation } = planMessage;
const completedItem = recommendation.items[1];

export const messages = [
  photoMessage,
  withdrawnMessage,
  planMessage,
  createMessage(technician, 'system', {
    event: {
      type: 'recommendationWithdrawn',
      recommendationId: withdrawnMessage.recommendation.id,
      recommendationMessageId: withdrawnMessage.id,
      products: ['Sulfur'],
      reason: 'Wrong plot',
      isCorrection: false,
    },
  }),
  createMessage(farmer, 'voice', {
    media: [createMedia({ waveform: [0.2, 0.9, 0.5] })],
    durationSec: 24,
  }),
  createMessage(farmer, 'treatmentUpdate', {
    event: {
      ...completedItem,
      type: 'treatmentCompleted',
      treatmentId: completedItem.id,
      isWithdrawn: false,
    },
  }),
  createMessage(technician, 'photo', { senderName: null, isRedacted: true }),
  createMessage(technician, 'system', { event: { type: 'plotClosed' } }),
  createMessage(technician, 'system', { event: { type: 'plotReopened' } }),
  createMessage(technician, 'text', {
    text: 'See https://example.org/blight',
    replyToMessageId: photoMessage.id,
  }),
];

const plot = {
  id: plotId,
  version: 3,
  farmerId: farmer.id,
  farmer,
  name: 'North field',
  crop: 'Maize',
  cropId: 'maize',
  variety: 'H614',
  areaHa: 0.5,
  lat: -1.286,
  lng: 36.821,
  status: 'open',
  archived: false,
  closedAt: null,
  awaitingReplySince: null,
  correctionSequence: 0,
  createdAt: CREATED_AT,
  lastActivityAt: CREATED_AT,
  revision: 0,
  lastMessage: null,
  unreadCount: 0,
  readSequence: 0,
  counterpartReadSequence: 0,
};

export const plots = [
  { ...plot, revision: lastSequence, lastMessage: messages.at(-1), unreadCount: 3 },
  { ...plot, id: randomUUID(), name: 'River strip', archived: true },
];

export const invite = {
  code: '4KQ7MPXC',
  role: 'farmer',
  cooperativeId: technician.cooperativeId,
  technicianId: technician.id,
  contact: 'invited@example.com',
  language: 'en',
  status: 'pending',
  expiresAt: CREATED_AT,
};

export const invitePreview = {
  inviterName: technician.name,
  cooperativeName: technician.cooperativeName,
  role: 'farmer',
  maskedContact: 'i•••@example.com',
};

export const members = [
  { ...admin, advisorId: null },
  { ...technician, advisorId: null },
  { ...farmer, advisorId: technician.id },
];
