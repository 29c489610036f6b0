import type { CareSheet } from '@plotling/contract';

export type SheetTaxonomy = Pick<CareSheet, 'speciesName' | 'family' | 'kindOf'>;

/** The names by which a problem or a guide can refer to a care sheet. */
export function listTaxa({ speciesName, family, kindOf }: SheetTaxonomy): string[] {
  const [genus] = speciesName.split(' ');
  return [family, genus, kindOf, speciesName].filter((taxon) => taxon !== undefined);
}
