import de from './de.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };

/** Texts that the server renders itself, by language and namespace. */
export const resources = { de, en };
