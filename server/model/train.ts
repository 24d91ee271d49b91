import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { headsSchema } from '../src/vision/heads';
import { createTrainingViews } from './augmentation/views';
import { readDataset } from './dataset';
import { embedViews } from './embedding-cache';
import { printCropCheckReport, printDiagnosisReport } from './evaluation/report';
import { trainCropCheck } from './training/crop-check-head';
import { trainDiagnosis } from './training/diagnosis-head';
import { createSamples, fitStandardization, isOriginal } from './training/samples';

async function trainHeads(directory: string, { output }: { output: string }): Promise<void> {
  const photos = (await readDataset(directory)).filter(({ split }) => split === 'train');
  if (photos.length === 0)
    throw new Error(`labels.csv in ${directory} has no row with split=train`);
  const views = await embedViews(createTrainingViews(photos));
  const standardization = fitStandardization(
    views.filter(isOriginal).map(({ embedding }) => embedding),
  );
  const samples = createSamples(views, standardization);

  const cropCheck = trainCropCheck(samples);
  printCropCheckReport(
    'train split, each source left out of training',
    cropCheck.outOfSourceScores,
  );
  const diagnosis = trainDiagnosis(samples);
  printDiagnosisReport('train split, cross-validated', diagnosis.outOfFoldResults);

  const heads = headsSchema.encode({
    trainingSources: [...new Set(photos.map(({ source }) => source))].sort(),
    standardization,
    cropCheck: cropCheck.head,
    diagnosis: diagnosis.head,
  });
  await writeFile(output, `${JSON.stringify(heads, null, 1)}\n`);
  console.log(`Wrote ${output}, with a hint threshold of ${diagnosis.head.hintThreshold}`);
}

await new Command('model:train')
  .description('Trains the crop check and diagnosis heads on the train split.')
  .argument('<directory>', 'photos and their labels.csv')
  .option(
    '--output <file>',
    'where to write the heads',
    fileURLToPath(new URL('heads.json', import.meta.url)),
  )
  .action(trainHeads)
  .parseAsync();
