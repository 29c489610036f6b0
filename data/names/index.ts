import de from './de.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };

/**
 * Common names by language code, then by `speciesName`, with the preferred name at index 0.
 * Only `en` and `de` have an entry for every care sheet.
 */
export const commonNames: Record<string, Record<string, string[]>> = { de, en };
