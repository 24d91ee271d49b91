import { formatDecimalInput, type TreatmentItem } from '@plotside/contract';
import Big from 'big.js';
import { getFixedT } from 'i18next';
import { isPerHectare, type Dosage } from '@/components/treatments/amounts';
import {
  getTimingStatus,
  isSameProduct,
  type TimingWindow,
} from '@/components/treatments/treatment-status';
import {
  formatDose,
  formatMeasurement,
  formatTimingWindow,
  formatTreatmentSummary,
} from '@/components/treatments/treatment-text';
import { getLanguage } from '@/i18n';

type PlanItem = Dosage & TimingWindow & Pick<TreatmentItem, 'product'>;

interface Plan {
  treatedAreaHa: number | null;
  items: readonly PlanItem[];
}

interface PlanContext {
  plotAreaHa: number | null;
  /** What the plot's other recommendations still expect the farmer to apply. */
  plannedItems: readonly PlanItem[];
  today: string;
}

export interface PlanWarning {
  title: string;
  reasons: string[];
}

/** Few pesticide rates exceed this in any of the four units, whereas a rate in mL/ha or per tank does. */
const HIGH_DOSE = 10;
/** Above the volume of a knapsack sprayer, below the usual volumes of ground spraying. */
const LOW_WATER_VOLUME_L_PER_HA = 50;

const t = getFixedT(null, 'recommendations');

function describeHighDose({ dose, unit }: Dosage): string {
  if (!isPerHectare(unit)) return t('review.highPerLitre');
  return t('review.highPerHectare', {
    intended: formatMeasurement(dose, unit === 'L/ha' ? 'mL/ha' : 'g/ha'),
    value: formatDecimalInput(Big(dose).div(1000).toNumber(), getLanguage()),
  });
}

function endsBefore({ timingEnd }: TimingWindow, { timingStart }: TimingWindow): boolean {
  return !!timingEnd && !!timingStart && timingEnd < timingStart;
}

function listItemReasons(item: PlanItem, { plannedItems, today }: PlanContext): string[] {
  const reasons: string[] = [];
  if (item.dose > HIGH_DOSE) reasons.push(describeHighDose(item));
  if (item.waterVolumeLPerHa && item.waterVolumeLPerHa < LOW_WATER_VOLUME_L_PER_HA) {
    reasons.push(
      t('review.lowWater', { volume: formatMeasurement(item.waterVolumeLPerHa, 'L/ha') }),
    );
  }
  if (getTimingStatus(item, today) === 'overdue') {
    reasons.push(t('review.pastWindow', { window: formatTimingWindow(item, today) }));
  }
  const duplicate = plannedItems.find(
    (other) => isSameProduct(item, other) && !endsBefore(item, other) && !endsBefore(other, item),
  );
  if (duplicate) {
    reasons.push(t('review.alreadyPlanned', { summary: formatTreatmentSummary(duplicate, today) }));
  }
  return reasons;
}

/** Lists the values of a valid plan that are more often typing errors than intended. */
export function listPlanWarnings(
  { treatedAreaHa, items }: Plan,
  context: PlanContext,
): PlanWarning[] {
  const { plotAreaHa } = context;
  const warnings = items
    .map((item) => ({
      title: `${item.product} · ${formatDose(item)}`,
      reasons: listItemReasons(item, context),
    }))
    .filter(({ reasons }) => reasons.length > 0);
  if (items.length > 0 && treatedAreaHa && plotAreaHa && treatedAreaHa > plotAreaHa) {
    warnings.unshift({
      title: t('card.area', { area: formatMeasurement(treatedAreaHa, 'ha') }),
      reasons: [t('review.area', { area: formatMeasurement(plotAreaHa, 'ha') })],
    });
  }
  return warnings;
}
