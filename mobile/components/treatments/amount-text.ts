import { getFixedT } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import {
  calculateAmounts,
  isPerHectare,
  type Dosage,
  type Mixture,
  type Quantity,
} from './amounts';
import { formatDose, formatMeasurement } from './treatment-text';

export interface AmountInputs {
  item: Dosage;
  treatedAreaHa: number | null;
  /** Only chooses the total's label. No amount depends on it. */
  plotAreaHa: number | null;
  tankSizeL: number | null;
}

interface AmountRow {
  icon: IconName;
  label: string;
  value: string;
  /** The arithmetic behind `value`. */
  note: string;
}

const t = getFixedT(null, 'treatments');

/** "200 mL", or "about 107 mL" for a rounded amount. */
function formatQuantity({ value, unit, isExact }: Quantity): string {
  const amount = formatMeasurement(value, unit);
  return isExact ? amount : t('amounts.approximate', { amount });
}

function formatWaterVolume({ waterVolumeLPerHa }: Dosage): string {
  return waterVolumeLPerHa ? formatMeasurement(waterVolumeLPerHa, 'L/ha') : '';
}

function createTankRow(
  item: Dosage,
  { product, water }: Mixture,
  icon: IconName,
  label: string,
): AmountRow {
  const formula = `${formatDose(item)} × ${formatQuantity(water)}`;
  return {
    icon,
    label,
    value: t('amounts.mixture', { amount: formatQuantity(product), water: formatQuantity(water) }),
    note: isPerHectare(item.unit) ? `${formula} ÷ ${formatWaterVolume(item)}` : formula,
  };
}

/** Lists every amount that the given values determine: those for the whole area, and those per tank. */
export function listAmountRows({ item, treatedAreaHa, plotAreaHa, tankSizeL }: AmountInputs) {
  const { totalProduct, totalWater, fullTank, fullTankCount, partialTank } = calculateAmounts(
    item,
    treatedAreaHa,
    tankSizeL,
  );
  const area = treatedAreaHa ? formatMeasurement(treatedAreaHa, 'ha') : '';
  const waterFormula = `${formatWaterVolume(item)} × ${area}`;
  const totalRows: AmountRow[] = [];
  const tankRows: AmountRow[] = [];
  if (totalProduct) {
    const amount = formatQuantity(totalProduct);
    const tankKey = partialTank ? 'amounts.inTanksAndPart' : 'amounts.inTanks';
    totalRows.push({
      icon: 'beaker-outline',
      label:
        treatedAreaHa === plotAreaHa ? t('amounts.total') : t('amounts.totalForPart', { area }),
      value: fullTankCount ? t(tankKey, { amount, count: fullTankCount }) : amount,
      note: `${formatDose(item)} × ${isPerHectare(item.unit) ? area : waterFormula}`,
    });
  }
  if (totalWater) {
    totalRows.push({
      icon: 'water-outline',
      label: t('amounts.water'),
      value: formatQuantity(totalWater),
      note: waterFormula,
    });
  }
  if (fullTank) tankRows.push(createTankRow(item, fullTank, 'spray', t('amounts.fullTank')));
  if (partialTank) {
    tankRows.push(
      createTankRow(
        item,
        partialTank,
        'cup-water',
        t(fullTank ? 'amounts.lastTank' : 'amounts.onlyTank'),
      ),
    );
  }
  return { totalRows, tankRows };
}

/** Says which amounts cannot be shown, and which value the advisor would have to give. */
export function listMissingAmountTexts({ item, treatedAreaHa }: AmountInputs): string[] {
  const texts: string[] = [];
  const lacksWaterForTotal = !item.waterVolumeLPerHa && !isPerHectare(item.unit);
  if (lacksWaterForTotal) return [t('amounts.missing.waterForTotal')];
  if (!treatedAreaHa) texts.push(t('amounts.missing.area'));
  if (!item.waterVolumeLPerHa) texts.push(t('amounts.missing.waterForTank'));
  return texts;
}
