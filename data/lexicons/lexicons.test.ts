import { normalizeSearchText } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import { lexicons } from '.';

function listTermLists(node) {
  return Object.values(node).every((child) => typeof child === 'string')
    ? [node]
    : Object.values(node).flatMap(listTermLists);
}

describe.each(Object.entries(lexicons))('%s', (_language, lexicon) => {
  test('has twelve months', () => {
    expect(lexicon.months).toHaveLength(12);
  });

  test('has no empty list', () => {
    expect(listTermLists(lexicon)).not.toContainEqual([]);
  });

  test('has only terms with letters, and wildcards only at their ends', () => {
    const terms = listTermLists(lexicon).flat();

    expect(terms.filter((term) => !normalizeSearchText(term) || /.\*./.test(term))).toEqual([]);
  });
});
