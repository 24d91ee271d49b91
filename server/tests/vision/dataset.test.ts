import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { recipes } from '../../model/augmentation/recipes';
import { readDataset } from '../../model/dataset';
import { createRandom } from '../../model/random';

const HEADER = 'file,split,is_crop,category,crop,condition,source';

let directory, photoPath;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'plotside-dataset-'));
  photoPath = path.join(directory, 'pod, 1.jpg');
  await sharp({ create: { width: 90, height: 60, channels: 3, background: 'green' } }).toFile(
    photoPath,
  );
  return () => rm(directory, { recursive: true });
});

async function readLabels(text) {
  await writeFile(path.join(directory, 'labels.csv'), text);
  return readDataset(directory);
}

describe('a photo directory', () => {
  it('is read as a spreadsheet exports it', async () => {
    const photos = await readLabels(
      `\uFEFF${HEADER}\r\n"pod, 1.jpg",train,1,fruit, cocoa ,,north\r\n\r\n`,
    );
    expect(photos).toMatchObject([
      { absolutePath: photoPath, isCrop: true, crop: 'cocoa', condition: '' },
    ]);
  });

  it('names the row and column of an invalid label', async () => {
    await expect(readLabels(`${HEADER}\na.jpg,train,yes,leaf,,,north`)).rejects.toThrow(
      /row 2 .*is_crop/s,
    );
  });

  it.each(recipes)('gets the same $name augmentation from the same seed', async (recipe) => {
    const renderImage = async () =>
      (await recipe.renderImage(photoPath, createRandom('seed'), photoPath)).jpeg().toBuffer();
    expect((await renderImage()).equals(await renderImage())).toBe(true);
  });
});
