import type { ScoredSample } from '../training/crop-check-head';
import type { DiagnosedSample } from '../training/diagnosis-head';
import { groupByKey, type Sample } from '../training/samples';
import { measureCalibration, measureCropCheck, measureDiagnosis, type Proportion } from './metrics';

function formatProportion({ count, total }: Proportion): string {
  return total === 0 ? '-' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

function printTable(header: string[], rows: string[][]): void {
  const table = [header, ...rows];
  const widths = header.map((_, column) => Math.max(...table.map((row) => row[column]!.length)));
  const lines = table.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]!))
      .join('  ')
      .trimEnd(),
  );
  console.log(`${lines.join('\n')}\n`);
}

function printBreakdown<Result extends { sample: Sample }>(
  results: readonly Result[],
  labels: ('source' | 'category' | 'crop')[],
  columns: string[],
  measureGroup: (group: readonly Result[]) => Record<string, Proportion>,
): void {
  const groups = groupByKey(results, ({ sample }) =>
    labels.map((label) => sample[label] || '(none)').join(' / '),
  );
  printTable(
    [labels.join(' / '), ...columns],
    [...groups, ['ALL', results] as const].map(([name, group]) => [
      name,
      ...Object.values(measureGroup(group)).map(formatProportion),
    ]),
  );
}

export function printCropCheckReport(title: string, scores: readonly ScoredSample[]): void {
  console.log(`# Crop check: ${title}\nTargets: crops prompted <= 1%, others prompted >= 97%\n`);
  for (const label of ['source', 'category', 'crop'] as const) {
    printBreakdown(scores, [label], ['crops prompted', 'others prompted'], measureCropCheck);
  }
  printTable(
    ['P(not crop) from', 'photos', 'stated', 'observed'],
    measureCalibration(scores).map((bin) => [
      bin.lowerBound.toFixed(1),
      String(bin.photoCount),
      bin.stated.toFixed(2),
      bin.observed.toFixed(2),
    ]),
  );
}

export function printDiagnosisReport(title: string, results: readonly DiagnosedSample[]): void {
  console.log(`# Diagnosis: ${title}\nTargets: top-1 >= 80%, top-3 >= 95%, hints correct >= 90%\n`);
  const columns = ['top-1', 'top-3', 'hints given', 'hints correct'];
  printBreakdown(results, ['source'], columns, measureDiagnosis);
  printBreakdown(results, ['crop', 'source'], columns, measureDiagnosis);
}
