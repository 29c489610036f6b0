import * as de from './de';
import * as en from './en';

/** Texts that the server renders itself, by language and namespace. */
export const resources = { de, en };
