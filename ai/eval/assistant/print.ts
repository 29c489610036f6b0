import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { languageSchema, type AnswerContent } from '@plotling/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { formatAnswerText } from '../../../apps/api/src/features/garden/assistant/answer.rules';
import { findViolations } from '../../../apps/api/src/features/garden/assistant/checker/check-answer';
import { parseQuestion } from '../../../apps/api/src/features/garden/assistant/question/parse-question';
import { createMultimap } from '../../../apps/api/src/lib/multimap';
import { answerInThread } from '../../../test/support/garden-snapshot';
import { readGarden } from './garden';

const USAGE = `Usage: npm run eval:assistant -- [--questions FILE]... [--held-out] [--drafts FILE]...
  [--garden FILE] [--garden-language CODE] [--today DATE]`;
const HELD_OUT_COUNT = 150;
/** Separates the questions of one thread within a row. */
const FOLLOW_UP_SEPARATOR = ' >> ';

const textSchema = z.string().default('');
const rowSchema = z.object({
  id: textSchema,
  language: languageSchema.default('en'),
  text: textSchema,
  title: textSchema,
  question: textSchema,
  advice: textSchema,
  label: textSchema,
});
type Row = z.infer<typeof rowSchema>;

const { values: options } = parseArgs({
  options: {
    questions: { type: 'string', multiple: true, default: [] },
    drafts: { type: 'string', multiple: true, default: [] },
    'held-out': { type: 'boolean' },
    garden: { type: 'string', default: path.join(import.meta.dirname, 'sample-garden.csv') },
    'garden-language': { type: 'string', default: 'en' },
    today: { type: 'string', default: '2027-06-10' },
  },
});
if (options.questions.length + options.drafts.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

const { garden, records } = await readGarden(
  options.garden,
  languageSchema.parse(options['garden-language']),
  z.iso.date().parse(options.today),
);
for (const filePath of options.questions) {
  const rows = await readRows(filePath);
  printCounts(filePath, (options['held-out'] ? selectHeldOutRows(rows) : rows).map(printAnswer));
}
for (const filePath of options.drafts)
  printCounts(filePath, (await readRows(filePath)).map(printCheck));

/** CSV, or tab-separated values without quoting if the name ends in `.tsv`. */
async function readRows(filePath: string): Promise<Row[]> {
  const format = filePath.endsWith('.tsv') ? { delimiter: '\t', quote: null } : {};
  const cast = (value: string) => value || undefined;
  return z
    .array(rowSchema)
    .parse(
      parse(await readFile(filePath), { columns: true, skip_empty_lines: true, cast, ...format }),
    );
}

/** The rows whose ids have the lowest SHA-256. */
function selectHeldOutRows(rows: Row[]): Row[] {
  const hashId = ({ id }: Row) => createHash('sha256').update(id).digest('hex');
  return rows
    .toSorted((first, second) => (hashId(first) < hashId(second) ? -1 : 1))
    .slice(0, HELD_OUT_COUNT);
}

function printAnswer({ text, title, question, language }: Row, index: number): string {
  const fullText = [text, title, question].filter(Boolean).join('\n');
  const answers = answerInThread(
    fullText.split(FOLLOW_UP_SEPARATOR),
    { ...garden, language },
    records,
  );
  console.log(`${index + 1}. ${fullText.replace(/\s*\n\s*/g, ' / ')}`);
  for (const answer of answers) console.log(`   ${formatAnswer(answer)}`);
  return answers.at(-1)?.verdict ?? '';
}

function formatAnswer(answer: AnswerContent): string {
  const { verdict, choices = [], guideIds = [], diagnosis } = answer;
  const text = verdict === 'unanswered' ? '' : formatAnswerText(answer).replace(/\n+/g, ' / ');
  const links = [...choices.map(({ label }) => `<${label}>`), ...guideIds.map((id) => `#${id}`)];
  return [`[${verdict}]`, text, ...links, diagnosis && '+Diagnose'].filter(Boolean).join(' ');
}

function printCheck({ question: text, advice, label, language }: Row, index: number): string {
  const localGarden = { ...garden, language };
  const context = { question: parseQuestion(text, localGarden), garden: localGarden, records };
  const violations = findViolations({ advice, task: null }, context);
  const outcome = `${label} ${violations.length === 0 ? 'passed' : 'stopped'}`.trim();
  console.log(`${index + 1}. [${[outcome, ...violations].join(', ')}] ${text} / ${advice}`);
  return outcome;
}

function printCounts(filePath: string, outcomes: string[]): void {
  const counts = [...createMultimap(outcomes, (outcome) => [outcome])].map(
    ([outcome, { length }]) => `${length} ${outcome}`,
  );
  console.log(`${path.basename(filePath)}: ${counts.join(', ')}\n`);
}
