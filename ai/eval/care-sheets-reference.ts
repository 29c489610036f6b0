import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { CareSheet, ValueRange } from '@plotling/contract';
import { parse } from 'csv-parse/sync';

import { careSheets } from '../../data/care-sheets';

/** The result of comparing one care sheet value with a reference value. */
export interface Comparison {
  subject: string;
  isMatch: boolean;
}

const GENUS_MARKERS = new Set(['sp', 'spp', 'species']);
const LENGTH_TOLERANCE = 0.25;
const KIND_LABEL = / \(.+\)$/;

export async function readReferenceRows<Column extends string>(
  dataDirectory: string,
  relativePath: string,
): Promise<Record<Column, string>[]> {
  const text = await readFile(path.join(dataDirectory, relativePath), 'utf8');
  return parse<Record<Column, string>>(text, { columns: true });
}

/** Reduces a scientific name to lowercase `genus` or `genus epithet`, without a hybrid sign. */
export function normalizeTaxon(scientificName: string): string {
  const words = scientificName.toLowerCase().match(/[a-z-]{2,}/g) ?? [];
  return words
    .slice(0, 2)
    .filter((word) => !GENUS_MARKERS.has(word))
    .join(' ');
}

export function getGenus(taxon: string): string {
  return taxon.replace(/ .*/, '');
}

export function listTaxa(sheet: CareSheet): string[] {
  return [sheet.speciesName.replace(KIND_LABEL, ''), ...sheet.synonyms].map(normalizeTaxon);
}

// A labelled kind shares its taxon with the general sheet, which is the one to compare.
const sheetsByTaxon = new Map(
  careSheets.flatMap((sheet) =>
    [sheet.speciesName, ...sheet.synonyms]
      .filter((name) => !KIND_LABEL.test(name))
      .map((name) => [normalizeTaxon(name), sheet] as const),
  ),
);

/** Matches `speciesName` and `synonyms` only; a species does not resolve to its genus. */
export function findSheet(scientificName: string): CareSheet | undefined {
  return sheetsByTaxon.get(normalizeTaxon(scientificName));
}

export function hasOverlap(first: ValueRange, second: ValueRange): boolean {
  return first.min <= second.max && second.min <= first.max;
}

export function isNearRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min * (1 - LENGTH_TOLERANCE) && value <= max * (1 + LENGTH_TOLERANCE);
}

export function parseRange(min: string, max: string): ValueRange {
  return { min: Number(min), max: Number(max) };
}

/** Groups `rows` by sheet, so that a species with many cultivar rows is compared once. */
export function groupRowsBySheet<Row>(
  rows: Row[],
  findRowSheet: (row: Row) => CareSheet | undefined,
): [CareSheet, Row[]][] {
  const rowsBySheet = new Map<CareSheet, Row[]>();
  for (const row of rows) {
    const sheet = findRowSheet(row);
    if (sheet) rowsBySheet.set(sheet, [...(rowsBySheet.get(sheet) ?? []), row]);
  }
  return [...rowsBySheet];
}
