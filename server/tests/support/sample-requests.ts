import { randomUUID } from 'node:crypto';
import { COPPER, createImage, postRecommendation, sendPhotos } from './conversation';

/** Creates a cooperative with one of everything that a request can name. */
export async function createCooperative(server) {
  const { farmer, technician, plot } = await server.createConversation({ name: 'Private Farmer' });
  const admin = await server.createAccount('admin', { cooperativeId: technician.cooperativeId });
  await farmer.sendText(plot.id, 'Private text');
  const items = [{ ...COPPER, product: 'Private product' }];
  return {
    farmer,
    technician,
    admin,
    plot,
    emptyPlot: await farmer.createPlot({ name: 'Private plot' }),
    photoKey: (await sendPhotos(farmer, plot.id)).mediaKeys[0],
    recommendation: (await postRecommendation(technician, plot.id, { items })).recommendation,
    invite: await technician.callRoute('createInvite', {
      body: { contact: `${randomUUID()}@example.com` },
    }),
  };
}

const uploadBody = new FormData();
uploadBody.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'leaf.jpg');

/** One well-formed request per route and socket event, each addressed to the cooperative's data. */
export function createSampleRequests({
  farmer,
  technician,
  admin,
  plot,
  emptyPlot,
  photoKey,
  recommendation,
  invite,
}) {
  const clientId = randomUUID();
  const params = { id: plot.id };
  return {
    getHealth: {},
    getAuthOptions: {},
    checkInvite: { body: { code: invite.code } },
    requestOtp: { body: { contact: invite.contact, inviteCode: invite.code, language: 'es' } },
    verifyOtp: { body: { contact: farmer.contact, code: '000000' } },
    signOut: {},
    getProfile: {},
    updateProfile: {
      body: {
        id: farmer.id,
        role: 'admin',
        name: 'Renamed',
        timeZone: 'America/Lima',
        notificationSettings: { messages: false },
      },
    },
    deleteAccount: {},
    registerDevice: { body: { pushToken: randomUUID(), platform: 'android', userId: farmer.id } },
    listInvites: {},
    createInvite: {
      body: { contact: `${randomUUID()}@example.com`, role: 'farmer', technicianId: technician.id },
    },
    revokeInvite: { params: { code: invite.code } },
    acceptInvite: { body: { code: invite.code } },
    listMembers: {},
    removeTechnician: { params: { id: technician.id }, body: { successorId: admin.id } },
    assignFarmer: { params: { farmerId: farmer.id }, body: { advisorId: admin.id } },
    listPlots: {},
    createPlot: {
      body: {
        id: plot.id,
        name: 'Hill',
        crop: 'Maize',
        variety: 'H614',
        areaHa: 1,
        lat: 1,
        lng: 2,
      },
    },
    updatePlot: {
      params,
      body: { name: 'Hill', crop: 'Beans', areaHa: 2, lat: 1, lng: 2, archived: true },
    },
    deletePlot: { params: { id: emptyPlot.id } },
    closePlot: { params, body: { lastSeenSequence: 1000 } },
    reopenPlot: { params },
    markPlotRead: { params, body: { sequence: 1 } },
    listMessages: { params, query: { since: 0, limit: 10 } },
    postRecommendation: {
      params,
      body: {
        clientId,
        diagnosis: 'Rust',
        treatedAreaHa: 1,
        items: [{ ...COPPER, notes: 'At dusk', waterVolumeLPerHa: 200, harvestIntervalDays: 7 }],
      },
    },
    withdrawRecommendation: {
      params: { id: recommendation.id },
      body: { clientId, reason: 'Wrong' },
    },
    completeTreatment: {
      params: { id: recommendation.items[0].id },
      body: { clientId, completedAt: '2025-06-11', completedNote: 'Done' },
    },
    listProducts: {},
    uploadMedia: { body: uploadBody },
    downloadMedia: { params: { key: photoKey }, query: { variant: 'thumbnail' } },
    checkCrop: { body: { key: photoKey } },
    'message:send': {
      body: {
        clientId,
        plotId: plot.id,
        kind: 'text',
        text: 'Hello',
        mediaKeys: [],
        composedAt: '2025-06-11T10:00:00Z',
        replyToMessageId: recommendation.messageId,
      },
    },
  };
}
