import { startTestServer } from '@plotside/dev/testing/test-server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { postRecommendation } from '../support/conversation';
import { createCooperative, runSql } from './support';

const server = await startTestServer();
afterAll(() => server.stop());

const CALL_COUNT = 16;
const callIndexes = Array.from({ length: CALL_COUNT }, (_, index) => index);

/** Returns `CALL_COUNT` conflicting calls, each as a client, a route name and a request. */
async function prepareCalls() {
  const { admin, technician, colleague, farmer } = await createCooperative(server);
  const calls = [
    [farmer, 'deleteAccount'],
    [technician, 'deleteAccount'],
    [technician, 'createInvite', { body: { contact: farmer.contact } }],
    [
      admin,
      'removeTechnician',
      { params: { id: colleague.id }, body: { successorId: technician.id } },
    ],
  ];
  for (const owner of [farmer, await server.createAccount('farmer', { advisor: technician })]) {
    const params = { id: (await owner.createPlot()).id };
    await owner.createPlot();
    await postRecommendation(technician, params.id);
    calls.push(
      [owner, 'createPlot', { body: { name: 'South field', crop: 'Beans' } }],
      [owner, 'updateProfile', { body: { name: 'Demo Grower' } }],
      [owner, 'registerDevice', { body: { pushToken: 'shared-phone', platform: 'ios' } }],
      [owner, 'markPlotRead', { params, body: { sequence: 1 } }],
      [technician, 'closePlot', { params }],
      [
        admin,
        'assignFarmer',
        { params: { farmerId: owner.id }, body: { advisorId: colleague.id } },
      ],
    );
  }
  return calls;
}

test('simultaneous deletions, removals and writes neither deadlock nor strand a farmer', () =>
  fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(callIndexes, { minLength: CALL_COUNT }), async (order) => {
      const calls = await prepareCalls();
      const responses = await Promise.all(
        order
          .map((index) => calls[index])
          .map(([client, name, request]) => client.sendRequest(name, request)),
      );
      expect(responses.filter(({ status }) => status >= 500).map(({ url }) => url)).toEqual([]);
      const strandedFarmers = await runSql(
        server,
        `select farmer_id from assignments join users on id = technician_id
        where deleted_at is not null or cooperative_id is null`,
      );
      expect(strandedFarmers).toEqual([]);
    }),
    { seed: 1, numRuns: 15, endOnFailure: true },
  ));
