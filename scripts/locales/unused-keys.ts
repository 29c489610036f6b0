import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './locale-files';
import { PLURAL_SUFFIX } from './text-rules';

/** A string or template literal that has the form of a key, such as `plants:moods.${mood}`. */
const KEY_LITERAL = /(?<=['"`])(?:[\w.:-]|\${[^{}]*})+(?=['"`])/g;
const SUBSTITUTION = /\${[^{}]*}/g;
const NAMESPACE_ARGUMENTS = /(?<=\b(?:useTranslation|getTranslator|TFunction)[(<])[^)>]*/g;
const TRANSLATE_CALL = /(?<![\w.])(t|translate)\(/;
const TRANSLATE_DECLARATION = /useTranslation\(|translate = getTranslator\(|TFunction</;
const DEFAULT_NAMESPACE = 'common';

export function readSourceFiles(directory: string): string[] {
  const directoryPath = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(directoryPath, file), 'utf8'));
}

/**
 * A key is used if a literal matches it, with its namespace or in a file that uses that namespace.
 * A substitution in a template literal matches only words that occur in `sources`.
 */
export function checkUnusedKeys(keys: string[], sources: string[]): string[] {
  const words = new Set(sources.flatMap((source) => source.match(/\w+/g) ?? []));
  const isKnownValue = (value: string) => value.split(/\W/).every((word) => words.has(word));
  const files = sources.map(parseSource);

  function hasReference({ literals, patterns }: (typeof files)[number], key: string): boolean {
    const matchesKey = (pattern: RegExp) => pattern.exec(key)?.slice(1).every(isKnownValue);
    return literals.has(key) || patterns.some(matchesKey);
  }

  function isUsed(fullKey: string): boolean {
    const [namespace = '', ...segments] = fullKey.replace(PLURAL_SUFFIX, '').split('.');
    const key = segments.join('.');
    return files.some(
      (file) =>
        hasReference(file, `${namespace}:${key}`) ||
        (file.usesNamespace(namespace) && hasReference(file, key)),
    );
  }

  return keys.filter((key) => !isUsed(key)).map((key) => `${key}: unused key`);
}

function parseSource(source: string) {
  const literals = new Set(source.match(KEY_LITERAL));
  const patterns = [...literals]
    .filter((literal) => literal.includes('${'))
    .map((literal) => literal.replace(SUBSTITUTION, '([^.:]+)').replaceAll('.', '\\.'))
    .map((pattern) => new RegExp(`^${pattern}$`));

  const namespaces = (source.match(NAMESPACE_ARGUMENTS) ?? []).flatMap(
    (argumentList) => argumentList.match(/(?<=')\w+(?=')/g) ?? DEFAULT_NAMESPACE,
  );
  // A file that receives its translate function as a parameter can use any namespace.
  const hasUnknownNamespace = TRANSLATE_CALL.test(source) && !TRANSLATE_DECLARATION.test(source);
  const usesNamespace = (namespace: string) =>
    hasUnknownNamespace || namespaces.includes(namespace);
  return { literals, patterns, usesNamespace };
}
