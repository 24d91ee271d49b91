import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  clearFaults,
  deviceFaults,
  injectFault,
  performAction,
  startParticipant,
  userActions,
} from '@plotside/dev/testing/workload';
import { auditParticipants } from '@plotside/dev/testing/workload-audit';
import { createLogger } from '@plotside/server/logger';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FAST_RETRIES, registerServerHooks, server } from './fixtures';

// Requests that a restart interrupts would be logged as errors.
registerServerHooks({ logger: createLogger('silent') });

const stepArbitrary = fc.record({
  participantIndex: fc.nat(2),
  plotIndex: fc.nat(2),
  action: fc.constantFrom(...userActions),
  // How far the action's requests get before the event that follows it.
  turnCount: fc.nat(150),
  event: fc.oneof(
    { weight: 10, arbitrary: fc.constantFrom(...deviceFaults) },
    { weight: 10, arbitrary: fc.constant('reconnect') },
    { weight: 9, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constant('restartServer') },
  ),
});

async function runStep(
  participants,
  { participantIndex, action, plotIndex, turnCount, event },
  stepIndex,
) {
  const participant = participants[participantIndex];
  await performAction(participant, action, plotIndex, stepIndex);
  for (let turn = 0; turn < turnCount; turn++) await yieldToEventLoop();
  if (event === 'restartServer') {
    // The shutdown would wait for a request of which a faulty link has dropped a part.
    for (const { link, hasLinkFault } of participants) if (hasLinkFault) link.cut();
    await server.restart();
  } else if (event === 'reconnect') {
    clearFaults(participant);
    await participant.device.waitForState((state) => state.connection.isReconciled);
  } else if (event !== 'none') await injectFault(participant, event);
}

test(
  'every device ends equal to the server after random actions and faults',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
      async (steps) => {
        const { farmer, technician } = await server.createConversation();
        const participants = await Promise.all(
          [farmer, farmer, technician].map((account) =>
            startParticipant(server.url, account, FAST_RETRIES),
          ),
        );
        try {
          for (const [index, step] of steps.entries()) await runStep(participants, step, index);
          participants.forEach(clearFaults);

          expect(await auditParticipants(participants)).toEqual({
            lost: [],
            duplicated: [],
            reordered: [],
          });
          for (const { device } of participants) {
            expect(device.state.outbox).toEqual({});
            expect(device.state.attachments.byId).toEqual({});
            expect(device.errors).toEqual([]);
          }
        } finally {
          for (const { device } of participants) device.stop();
          await Promise.all(participants.map(({ link }) => link.close()));
        }
      },
    );
    await fc.assert(property, { seed: 20250610, numRuns: 4, unbiased: true, endOnFailure: true });
  },
);

test('the audit reports a lost, a duplicated and a reordered message', async () => {
  const { farmer, plot } = await server.createConversation();
  for (const text of ['Second', 'First', 'Twice', 'Twice']) await farmer.sendText(plot.id, text);
  const participant = await startParticipant(server.url, farmer, FAST_RETRIES);
  participant.writes = ['First', 'Second', 'Twice', 'Missing'].map((label) => ({
    plotId: plot.id,
    label,
  }));

  const result = await auditParticipants([participant]);
  participant.device.stop();
  await participant.link.close();

  expect(result).toEqual({
    lost: [`Missing of plot ${plot.id}`],
    duplicated: [`Twice of plot ${plot.id}`],
    reordered: [`Second of plot ${plot.id}`],
  });
});
