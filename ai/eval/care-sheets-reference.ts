import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { CareSheet } from '@plotling/contract';
import { parse } from 'csv-parse/sync';

import { careSheets } from '../../data/care-sheets';

/** The result of comparing one care sheet value with a reference value. */
export interface Comparison {
  subject: string;
  isMatch: boolean;
}

const GENUS_MARKERS = new Set(['sp', 'spp', 'species']);

export async function readReferenceRows<Column extends string>(
  dataDirectory: string,
  fileName: string,
): Promise<Record<Column, string>[]> {
  const text = await readFile(path.join(dataDirectory, 'plants', fileName), 'utf8');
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
  return [sheet.speciesName, ...sheet.synonyms].map(normalizeTaxon);
}

const sheetsByTaxon = new Map(
  careSheets.flatMap((sheet) => listTaxa(sheet).map((taxon) => [taxon, sheet] as const)),
);

/** Matches `speciesName` and `synonyms` only; a species does not resolve to its genus. */
export function findSheet(scientificName: string): CareSheet | undefined {
  return sheetsByTaxon.get(normalizeTaxon(scientificName));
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
