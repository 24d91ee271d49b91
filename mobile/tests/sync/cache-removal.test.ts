import { randomUUID } from 'node:crypto';
import { createPhoto } from '@plotside/dev/testing/sample-media';
import { expect, test } from 'vitest';
import { loadMedia } from '@/store/media';
import { selectPlots } from '@/store/plots';
import {
  holdTraffic,
  listTexts,
  postPlan,
  registerServerHooks,
  sendTexts,
  server,
  startConversation,
  startPhone,
  waitUntil,
} from './fixtures';

registerServerHooks();

async function postPhoto(account, plotId, text) {
  const key = await account.uploadFile(await createPhoto(), 'leaf.jpg');
  const { id } = await account.sendMessage({ plotId, kind: 'photo', mediaKeys: [key], text });
  return { messageId: id, key, variant: 'full' };
}

/** The bytes of the database file, free pages included, followed by the store. */
function dumpDeviceData(phone) {
  phone.killApp();
  return Buffer.from(phone.database.export()).toString('latin1') + JSON.stringify(phone.state);
}

test.each([true, false])(
  "a deleted farmer's content leaves the technician's device (online: %s)",
  async (isOnline) => {
    const { farmer, technician } = await server.createConversation({ name: 'Secret Farmer' });
    const { id: plotId } = await farmer.createPlot({
      name: 'Secret plot',
      lat: -1.234567,
      lng: 36.765432,
    });
    const phone = await startPhone(technician);
    await phone.openFeed(plotId);
    const photo = await postPhoto(farmer, plotId, 'Secret caption');
    const { items } = await postPlan(technician, plotId);
    const body = {
      clientId: randomUUID(),
      completedAt: '2025-06-11',
      completedNote: 'Secret note',
    };
    await farmer.callRoute('completeTreatment', { params: { id: items[0].id }, body });
    await technician.sendText(plotId, 'Advice stays');
    await sendTexts(farmer, plotId, 60);
    await phone.catchUp();
    await phone.runThunk(loadMedia(photo));

    phone.setOnline(isOnline);
    await farmer.callRoute('deleteAccount');
    phone.setOnline(true);
    await phone.catchUp();
    await phone.waitForState((state) => selectPlots(state).length === 1);
    await waitUntil(() => phone.files.usedBytes === 0);

    expect(listTexts(phone.listCachedMessages(plotId))).toContain('Advice stays');
    expect(
      dumpDeviceData(phone).match(new RegExp(`Secret|Text \\d|1\\.234567|${farmer.contact}`)),
    ).toBeNull();
  },
);

test("a deleted advisor's photo leaves the farmer's device, also when it was downloading", async () => {
  const { phone, technician, plotId } = await startConversation();
  const photo = await postPhoto(technician, plotId, 'Caption stays');
  await waitUntil(() => phone.state.media.thumbnail[photo.key]);
  let isDownloading = false;
  const releaseDownload = holdTraffic(
    phone.link,
    ({ request, direction }) =>
      direction === 'toDevice' && request.endsWith(photo.key) && (isDownloading = true),
  );
  const download = phone.dispatch(loadMedia(photo));
  await waitUntil(() => isDownloading);

  await technician.callRoute('deleteAccount');
  await phone.catchUp();
  releaseDownload();

  await expect(download.unwrap()).rejects.toEqual({ code: 'mediaNotFound' });
  expect(phone.files.usedBytes).toBe(0);
  expect(phone.listFeed(plotId)).toMatchObject([{ text: 'Caption stays', senderName: null }]);
});

test("a reassigned farmer's open plot leaves the former technician's device and reaches the new one's", async () => {
  const { farmer, technician, plot } = await server.createConversation({ name: 'Secret Farmer' });
  const { cooperativeId } = technician;
  const admin = await server.createAccount('admin', { cooperativeId });
  const successor = await server.createAccount('technician', { cooperativeId });
  const photo = await postPhoto(farmer, plot.id, 'Secret caption');
  const [formerPhone, successorPhone] = [await startPhone(technician), await startPhone(successor)];
  await formerPhone.openFeed(plot.id);
  await formerPhone.runThunk(loadMedia(photo));

  await admin.callRoute('assignFarmer', {
    params: { farmerId: farmer.id },
    body: { advisorId: successor.id },
  });

  await waitUntil(
    () => selectPlots(formerPhone.state).length === 0 && formerPhone.files.usedBytes === 0,
  );
  expect(dumpDeviceData(formerPhone).match(/Secret/)).toBeNull();
  await successorPhone.catchUp();
  expect(selectPlots(successorPhone.state)).toMatchObject([
    { unreadCount: 1, lastMessage: { text: 'Secret caption' } },
  ]);
});
