import { limits } from '@plotside/contract';
import { expect, test } from 'vitest';
import { removeDraftAttachments, selectUploadProgress } from '@/store/media';
import { selectDraftPhotos, sendDraftPhotos, waitForCropChecks } from '@/store/photos';
import {
  holdTraffic,
  listServerMessages,
  registerServerHooks,
  server,
  startConversation,
  waitUntil,
} from './fixtures';

registerServerHooks();

const UPLOAD_PATTERN = /^POST \/media$/;

test('photos are uploaded and checked as they are picked, and sent without a second upload', async () => {
  const { phone, technician, plotId } = await startConversation({
    options: { cropCheckTimeoutMs: 45_000 },
  });
  const photoIds = [
    await phone.pickPhoto(plotId),
    await phone.pickPhoto(plotId, { fileName: 'wall.jpg' }),
  ];

  expect(await phone.runThunk(waitForCropChecks(plotId))).toMatchObject([
    { status: 'checked', cropCheck: 'crop' },
    { status: 'checked', cropCheck: 'notCrop' },
  ]);
  expect(selectUploadProgress(phone.state, photoIds)).toBe(1);
  await phone.restartApp();
  await Promise.all([1, 2].map(() => phone.runThunk(sendDraftPhotos({ plotId, text: 'Both' }))));
  await phone.catchUp();

  expect(await listServerMessages(technician, plotId)).toMatchObject([
    {
      text: 'Both',
      cropCheck: 'notCrop',
      media: [{ cropCheck: 'crop' }, { cropCheck: 'notCrop' }],
    },
  ]);
  expect(phone.countRequests(UPLOAD_PATTERN)).toBe(2);
});

test('a photo whose crop check times out is unchecked', async () => {
  const { phone, plotId } = await startConversation({ options: { cropCheckTimeoutMs: 100 } });
  holdTraffic(phone.link, ({ request }) => request.includes('crop-check'));
  await phone.pickPhoto(plotId);
  expect(await phone.waitForState((state) => selectDraftPhotos(state, plotId)[0].cropCheck)).toBe(
    'unchecked',
  );
});

test('Send waits no longer than the timeout, and the running upload is not repeated', async () => {
  const { phone, plotId } = await startConversation({ options: { cropCheckTimeoutMs: 100 } });
  const releaseUpload = holdTraffic(phone.link, ({ request }) => UPLOAD_PATTERN.test(request));
  await phone.pickPhoto(plotId);

  expect(await phone.runThunk(waitForCropChecks(plotId))).toMatchObject([{ status: 'uploading' }]);
  await phone.runThunk(sendDraftPhotos({ plotId }));
  expect(phone.listFeed(plotId)).toMatchObject([
    { cropCheck: 'unchecked', media: [{ width: 64, height: 48 }] },
  ]);
  releaseUpload();
  await phone.catchUp();

  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sent' }]);
  expect(phone.countRequests(UPLOAD_PATTERN)).toBe(1);
});

test('Send does not wait offline, and a draft photo is checked when the connection returns', async () => {
  const { phone, plotId } = await startConversation({ options: { cropCheckTimeoutMs: 3_600_000 } });
  phone.setOnline(false);
  const photoId = await phone.pickPhoto(plotId);
  expect(await phone.runThunk(waitForCropChecks(plotId))).toMatchObject([{ status: 'waiting' }]);
  expect(selectUploadProgress(phone.state, [photoId])).toBe(0);

  phone.setOnline(true);
  expect(await phone.runThunk(waitForCropChecks(plotId))).toMatchObject([{ cropCheck: 'crop' }]);
});

test('a file that is no image or too large is refused, and the other photos stay', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { cropCheckTimeoutMs: 45_000 },
  });
  await phone.pickPhoto(plotId);
  await phone.pickPhoto(plotId, { content: Buffer.from('Not an image') });
  await expect(
    phone.pickPhoto(plotId, { content: Buffer.alloc(limits.uploadBytes + 1) }),
  ).rejects.toEqual({ code: 'payloadTooLarge' });

  expect(await phone.runThunk(waitForCropChecks(plotId))).toMatchObject([
    { status: 'checked' },
    { status: 'refused', failureCode: 'unsupportedMediaType' },
  ]);
  await phone.runThunk(sendDraftPhotos({ plotId }));
  await phone.catchUp();

  expect((await listServerMessages(farmer, plotId))[0].media).toHaveLength(1);
  expect(phone.files.documentDirectory.size).toBe(1);
});

test('a draft holds five photos, of which one can be retaken and any removed', async () => {
  const { phone, plotId } = await startConversation();
  const photoIds = await Promise.all(Array.from({ length: 5 }, () => phone.pickPhoto(plotId)));
  await expect(phone.pickPhoto(plotId)).rejects.toEqual({ code: 'tooManyPhotos' });

  const retakenId = await phone.pickPhoto(plotId, { replacedPhotoId: photoIds[0] });
  await phone.runThunk(removeDraftAttachments(photoIds.slice(1)));

  expect(selectDraftPhotos(phone.state, plotId)).toMatchObject([{ id: retakenId }]);
  await waitUntil(() => phone.files.documentDirectory.size === 1);
});

test('a photo that the server has purged is uploaded again', async () => {
  const { phone, farmer, plotId } = await startConversation({
    options: { cropCheckTimeoutMs: 45_000 },
  });
  await phone.pickPhoto(plotId);
  await phone.runThunk(waitForCropChecks(plotId));
  await server.context.database.deleteFrom('media').where('uploaderId', '=', farmer.id).execute();

  await phone.runThunk(sendDraftPhotos({ plotId }));
  await phone.catchUp();

  expect(phone.listFeed(plotId)).toMatchObject([{ localStatus: 'sent' }]);
  expect(phone.countRequests(UPLOAD_PATTERN)).toBe(2);
});

test('a message whose file is gone fails with that reason', async () => {
  const { phone, plotId } = await startConversation();
  phone.setOnline(false);
  await phone.sendPhoto(plotId);
  phone.files.documentDirectory.clear();
  phone.setOnline(true);
  await phone.catchUp();
  expect(phone.listFeed(plotId)).toMatchObject([
    { localStatus: 'failed', failureCode: 'fileMissing' },
  ]);
});
