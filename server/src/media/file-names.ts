/** The name of a file in `MediaStorage`. */
export function getStorageName(key: string, variant?: 'thumbnail' | 'classifier-input'): string {
  return variant ? `${key}.${variant}` : key;
}
