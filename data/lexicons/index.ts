import de from './de.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };
import pl from './pl.json' with { type: 'json' };

export type Lexicon = typeof en;

/**
 * The terms by which the assistant's checker reads a language; docs/assistant.md explains each key.
 * A language without a lexicon gets facts only, and none of the model's prose.
 */
export const lexicons: Record<string, Lexicon> = { de, en, fr, pl };
