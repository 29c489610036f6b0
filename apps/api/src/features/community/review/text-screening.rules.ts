import { MS_PER_DAY, type ReportReason } from '@plotling/contract';
import { find as findLinks } from 'linkifyjs';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
  type MatchPayload,
} from 'obscenity';
import { normalizeSearchText } from '../../../lib/search-text';
import { ABUSIVE_TERMS, ABUSIVE_WORDS, AMBIGUOUS_WORDS } from './abusive-terms';

const NEW_ACCOUNT_AGE_MS = 2 * MS_PER_DAY;
const MAX_AFFIX_LENGTH = 12;

const wordMatcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(
      ({ metadata }) => !ABUSIVE_WORDS.some((word) => word === metadata?.originalWord),
    )
    .build(),
  ...englishRecommendedTransformers,
});

// The dataset also matches inside words, such as the German "Fackellilie" and the Irish "cuntas".
const WORD_START = /(^|[^\p{L}\p{M}\p{N}])(mother|dumb)?$/iu;
const WORD_END = /^(s|es|ed|ers?|ing?|y|wit|face|head|off|you)?($|[^\p{L}\p{M}\p{N}])/iu;
/** Whole words of other languages that the dataset takes for disguised spellings. */
const ORDINARY_WORD = /^(f[uúüű]+k?|fk|f[aäeoö]ck|nigs?|whre|bich)$/iu;

const ABUSIVE_TERM = new RegExp(
  `\\b(${Object.values(ABUSIVE_TERMS)
    .flatMap((terms) => terms.split('|'))
    .map(normalizeSearchText)
    .join('|')})\\b`,
);
const INSULT_ADJECTIVE =
  '(stupid|dumb|ugly|fat|dirty|filthy|little|useless|total|complete|absolute) ';
/** "You are a prick" and "Shut up, you prick!", but not "you prick out" or "when do you hoe?". */
const DIRECTED_INSULT = new RegExp(
  [
    `\\b(you are|you['’]?re|ur) (such )?an? (${INSULT_ADJECTIVE})*(${AMBIGUOUS_WORDS})\\b(?! willow)`,
    `\\byou (${INSULT_ADJECTIVE})+(${AMBIGUOUS_WORDS})s?\\b`,
    `(^|[.,!?] ?|\\b(up|off|away) )you (${AMBIGUOUS_WORDS})s?($|[.!])`,
  ].join('|'),
  'im',
);

interface TextOrigin {
  accountAgeMs: number;
  /** Links to this server's garden pages are never spam, since those pages are screened. */
  publicUrl: string;
}

/** Why a moderator must see `text` before others do, or null. */
export function findHoldReason(
  text: string,
  { accountAgeMs, publicUrl }: TextOrigin,
): ReportReason | null {
  if (isAbusive(text)) return 'abuse';
  return accountAgeMs < NEW_ACCOUNT_AGE_MS && hasExternalLink(text, publicUrl) ? 'spam' : null;
}

function isAbusive(text: string): boolean {
  return (
    wordMatcher.getAllMatches(text).some((match) => isAbusiveWord(text, match)) ||
    ABUSIVE_TERM.test(normalizeSearchText(text.replace(/['’]/g, ' '))) ||
    DIRECTED_INSULT.test(text)
  );
}

function isAbusiveWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  const end = endIndex + 1;
  return (
    WORD_START.test(text.slice(Math.max(0, startIndex - MAX_AFFIX_LENGTH), startIndex)) &&
    WORD_END.test(text.slice(end, end + MAX_AFFIX_LENGTH)) &&
    !ORDINARY_WORD.test(text.slice(startIndex, end))
  );
}

/** A full stop without a space, as in "beans.Now" or "wait.it", is not taken for a link. */
const RUN_ON_SENTENCE =
  /^\p{L}+\.((?!Com$|Net$|Org$)\p{Lu}\p{Ll}+|am|as|by|do|il|in|is|it|je|la|my|no|so|to)$/u;

function hasExternalLink(text: string, publicUrl: string): boolean {
  return findLinks(text, 'url').some(
    ({ value, href }) => !RUN_ON_SENTENCE.test(value) && !href.startsWith(`${publicUrl}/g/`),
  );
}
