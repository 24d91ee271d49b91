import { crops, formatDecimal, type AdvisorKind, type Plot } from '@plotside/contract';
import { getFixedT } from 'i18next';
import { getLanguage } from '@/i18n';

const t = getFixedT(null, 'plots');

/** "Maize · 1.5 ha". Missing parts are left out. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A deleted farmer's plot has no name. */
export function getPlotName({ name }: Pick<Plot, 'name'>): string {
  return name || t('unnamed');
}

/** A name from the crop list follows the reader's language. Any other text stays as typed. */
export function getCropName({ crop, cropId }: Pick<Plot, 'crop' | 'cropId'>): string {
  const names = crops.find(({ id }) => id === cropId)?.names;
  // The server replaces a deleted farmer's text with the crop's id.
  return names && [cropId, ...Object.values(names)].includes(crop) ? names[getLanguage()] : crop;
}

/** "1.5 ha", or `null` for a plot without an area. */
export function formatArea(areaHa: number | null): string | null {
  return areaHa === null ? null : `${formatDecimal(areaHa, getLanguage())}\u00A0ha`;
}

export function getFarmerName({ farmer }: Pick<Plot, 'farmer'>): string {
  return farmer?.name ?? t('deletedUser', { ns: 'common' });
}

/** "your technician" or "expert panel". */
export function getAdvisorLabel(kind: AdvisorKind): string {
  return t(`advisor.${kind}`);
}

/** "Your technician" or "Expert panel", for the start of a line. */
export function getAdvisorTitle(kind: AdvisorKind): string {
  return t(`advisorTitle.${kind}`);
}
