import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { downloadModel } from '../../src/vision/model-download';
import { loadPhotoClassifier } from '../../src/vision/onnx-classifier';

const CONTENT = Buffer.alloc(1_000_000, 'weights');

let modelDirectory, weightsPath, sendResponse, options;

beforeEach(async () => {
  modelDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-model-'));
  weightsPath = path.join(modelDirectory, 'model.safetensors');
  sendResponse = vi.fn((response) => response.end(CONTENT));
  const server = createServer((_, response) => sendResponse(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  options = {
    onProgress: vi.fn(),
    weights: {
      url: `http://127.0.0.1:${server.address().port}/model.safetensors`,
      sha256: createHash('sha256').update(CONTENT).digest('hex'),
      byteCount: CONTENT.length,
    },
  };
  return async () => {
    server.close().closeAllConnections();
    await rm(modelDirectory, { recursive: true });
  };
});

describe('downloading the model', () => {
  it('stores the file, reports progress, and does not download it again', async () => {
    await downloadModel(modelDirectory, options);
    await downloadModel(modelDirectory, options);
    expect(CONTENT.equals(await readFile(weightsPath))).toBe(true);
    expect(await readdir(modelDirectory)).toEqual(['model.safetensors']);
    expect(options.onProgress).toHaveBeenLastCalledWith(100);
    expect(sendResponse).toHaveBeenCalledOnce();
  });

  it('replaces a corrupt copy', async () => {
    await writeFile(weightsPath, 'corrupt');
    await downloadModel(modelDirectory, options);
    expect(CONTENT.equals(await readFile(weightsPath))).toBe(true);
  });

  it.each([
    ['other content', (response) => response.end(Buffer.alloc(CONTENT.length)), 'SHA-256'],
    ['a longer file', (response) => response.end(Buffer.concat([CONTENT, CONTENT])), 'exceeds'],
    ['an error status', (response) => response.writeHead(403).end(), 'HTTP status 403'],
    [
      'a dropped connection',
      (response) => response.write('weights', () => response.destroy()),
      'Cannot download',
    ],
  ])('leaves no file after %s', async (_, respond, expectedMessage) => {
    sendResponse = respond;
    await expect(downloadModel(modelDirectory, options)).rejects.toThrow(expectedMessage);
    expect(await readdir(modelDirectory)).toEqual([]);
  });
});

describe('loading the classifier', () => {
  it('says how to get a missing model', async () => {
    await expect(loadPhotoClassifier({ modelDirectory })).rejects.toThrow(
      /is missing.*npm run model:download.*MODEL_DIRECTORY/,
    );
  });

  it('refuses weights with another checksum', async () => {
    await writeFile(weightsPath, CONTENT);
    await expect(loadPhotoClassifier({ modelDirectory })).rejects.toThrow('wrong checksum');
  });
});
