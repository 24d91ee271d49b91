import { Command, InvalidArgumentError } from 'commander';
import { computeCropLogit } from '../src/vision/crop-check';
import { loadHeads } from '../src/vision/onnx-classifier';
import { createOriginalView, createTrainingViews } from './augmentation/views';
import { readDataset } from './dataset';
import { embedViews } from './embedding-cache';
import { findRegressions } from './evaluation/regressions';
import { printCropCheckReport, printDiagnosisReport } from './evaluation/report';
import { shuffleByKey } from './random';
import { trainCropCheck } from './training/crop-check-head';
import { diagnoseSamples, trainDiagnosis } from './training/diagnosis-head';
import { createSamples } from './training/samples';

function parseSampleSize(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

async function evaluateHeads(directory: string, options: { sample?: number }): Promise<void> {
  const heads = loadHeads();
  const photos = await readDataset(directory);
  const trainingPhotos = photos.filter(
    ({ split, source }) => split === 'train' && heads.trainingSources.includes(source),
  );
  const unseenPhotos = shuffleByKey(
    photos.filter((photo) => !trainingPhotos.includes(photo)),
    ({ file }) => file,
  ).slice(0, options.sample);
  if (unseenPhotos.length === 0) {
    throw new Error(`labels.csv in ${directory} has no row with split=validation or a new source`);
  }

  const unseen = createSamples(
    await embedViews(unseenPhotos.map(createOriginalView)),
    heads.standardization,
  );
  const scores = unseen.map((sample) => ({
    sample,
    logit: computeCropLogit(heads.cropCheck, sample.features),
  }));
  const diagnoses = diagnoseSamples(heads.diagnosis, unseen);
  printCropCheckReport('heads.json on photos that it was not trained on', scores);
  printDiagnosisReport('heads.json on photos that it was not trained on', diagnoses);

  if (options.sample === undefined && trainingPhotos.length > 0) {
    const training = createSamples(
      await embedViews(createTrainingViews(trainingPhotos)),
      heads.standardization,
    );
    printCropCheckReport(
      'all photos, each source left out of training',
      trainCropCheck([...training, ...unseen]).outOfSourceScores,
    );
    printDiagnosisReport('train split, cross-validated', trainDiagnosis(training).outOfFoldResults);
  }

  for (const regression of findRegressions(scores, diagnoses)) {
    console.error(regression);
    process.exitCode = 1;
  }
}

await new Command('model:evaluate')
  .description(
    'Prints the accuracy of the crop check and of the diagnosis, per source and per crop.',
  )
  .argument('<directory>', 'photos and their labels.csv')
  .option(
    '--sample <count>',
    'score only this many unseen photos, and skip cross-validation',
    parseSampleSize,
  )
  .action(evaluateHeads)
  .parseAsync();
