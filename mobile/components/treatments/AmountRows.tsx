import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { listAmountRows, listMissingAmountTexts, type AmountInputs } from './amount-text';

/** The amounts to mix, with their arithmetic. The advisor's preview and the farmer's detail share it. */
export function AmountRows(inputs: AmountInputs) {
  const missingTexts = listMissingAmountTexts(inputs);
  return (
    <>
      {listAmountRows(inputs).map((row) => (
        <DetailRow key={row.icon} {...row} />
      ))}
      {missingTexts.length > 0 && (
        <Text size="label" color="secondary" className="mt-2">
          {missingTexts.join(' ')}
        </Text>
      )}
    </>
  );
}
