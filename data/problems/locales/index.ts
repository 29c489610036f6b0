import de from './de.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };

export type ProblemTextSection = keyof typeof en;
type ProblemTexts = Record<ProblemTextSection, Record<string, string>>;

/** The catalog's texts by language code, then by section, then by code. */
export const problemTexts: Record<string, ProblemTexts> = { de, en };
