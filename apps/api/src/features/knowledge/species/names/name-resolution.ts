import type { CareSheet } from '@plotling/contract';

/**
 * - `exact`: a name of the sheet, apart from case, accents and spaces.
 * - `likely`: inflected, reordered, a long name with one wrong letter, or a known cultivar.
 * - `genus`: a species without a sheet, which gets its genus's care and no `safe` level.
 * - `unsure`: the gardener has to choose among the candidates.
 * - `none`: no candidate.
 */
export type NameCertainty = 'exact' | 'likely' | 'genus' | 'unsure' | 'none';

export interface NameResolution {
  certainty: NameCertainty;
  /** The sheet that may be used without asking. Undefined for `unsure` and `none`. */
  sheet: CareSheet | undefined;
  /** Best first, starting with `sheet`. */
  candidates: CareSheet[];
  /** The cultivar that the text names, if it means the first candidate. */
  variety: string | null;
}

export function createResolution(
  certainty: Exclude<NameCertainty, 'none'>,
  sheets: CareSheet[],
  variety: string | null = null,
): NameResolution {
  return {
    certainty: sheets.length > 0 ? certainty : 'none',
    sheet: certainty === 'unsure' ? undefined : sheets[0],
    candidates: [...new Set(sheets)],
    variety,
  };
}

/** What names are matched against besides the care sheets. */
export interface OwnPlant {
  speciesName: string;
  customName: string | null;
  variety: string | null;
}
