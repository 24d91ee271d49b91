import type { Language } from '../schemas/primitives';
import { crops, type Crop } from './crop-list';

/** Folds case, accents, dashes and spacing, so that differently typed names compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
}

function listSearchTerms(crop: Crop): string[] {
  return [...Object.values(crop.names), ...crop.synonyms].map(normalizeSearchText);
}

/**
 * Returns the id of the crop that `text` names. A name in `language` takes precedence. Any other
 * term that two crops share ("batata" in Spanish) matches neither.
 */
export function findCropId(text: string, language: Language): string | null {
  const term = normalizeSearchText(text);
  const matches = crops.filter((crop) => listSearchTerms(crop).includes(term));
  const match =
    matches.length === 1
      ? matches[0]
      : matches.find((crop) => normalizeSearchText(crop.names[language]) === term);
  return match?.id ?? null;
}

/** Lists the crops with a name that starts with `text`, names in `language` first. */
export function suggestCrops(text: string, language: Language): Crop[] {
  const prefix = normalizeSearchText(text);
  const nameMatches = crops.filter((crop) =>
    normalizeSearchText(crop.names[language]).startsWith(prefix),
  );
  const termMatches = crops.filter((crop) =>
    listSearchTerms(crop).some((term) => term.startsWith(prefix)),
  );
  return [...new Set([...nameMatches, ...termMatches])];
}
