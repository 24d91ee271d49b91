import { normalizeSearchText } from '@plotside/contract';

const SUGGESTION_COUNT = 3;

/** The first `products` with a word that starts with `text`, ignoring case and accents. */
export function listProductSuggestions(products: readonly string[], text: string): string[] {
  if (products.includes(text)) return [];
  const query = ` ${normalizeSearchText(text)}`;
  return products
    .filter((product) => ` ${normalizeSearchText(product)}`.includes(query))
    .slice(0, SUGGESTION_COUNT);
}
