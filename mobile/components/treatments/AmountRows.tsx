import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { listAmountRows, listMissingAmountTexts, type AmountInputs } from './amount-text';
import { isPerHectare } from './amounts';

/** The amounts to mix, with their arithmetic. The advisor's preview and the farmer's detail share it. */
export function AmountRows({ tankField, ...inputs }: AmountInputs & { tankField: ReactNode }) {
  const { totalRows, tankRows } = listAmountRows(inputs);
  const missingTexts = listMissingAmountTexts(inputs);
  const { unit, waterVolumeLPerHa } = inputs.item;
  return (
    <>
      {totalRows.map((row) => (
        <DetailRow key={row.icon} {...row} />
      ))}
      {missingTexts.length > 0 && (
        <Text size="label" color="secondary" className="mt-3 border-t border-divider pt-3">
          {missingTexts.join(' ')}
        </Text>
      )}
      {(!isPerHectare(unit) || !!waterVolumeLPerHa) && tankField}
      {tankRows.map((row) => (
        <DetailRow key={row.icon} {...row} />
      ))}
    </>
  );
}
