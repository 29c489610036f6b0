// Figures from FAO Irrigation and Drainage Paper 56 (Allen et al., 1998), tables 12, 19 and 22.
import type { CareSheet, GrowthForm, SoilType } from '@plotling/contract';

interface CropProperties {
  /** The mid-season Kc, which is the year's highest. */
  cropCoefficient: number;
  /** The low end of the table's range. */
  rootDepthM: number;
  /** p: the share of the available water that the plant takes without stress. */
  depletionFraction: number;
}

type CropIdentity = Pick<CareSheet, 'speciesName' | 'growthForm'>;

/** In m³ per m³, the middle of table 19's range. It lacks chalk and peat, which are estimates. */
export const AVAILABLE_WATER_BY_SOIL: Record<SoilType, number> = {
  sandy: 0.08,
  loam: 0.155,
  silt: 0.18,
  clay: 0.16,
  chalk: 0.1,
  peat: 0.2,
};

export const CROPS_BY_SPECIES: Record<string, CropProperties> = {
  'Allium cepa': { cropCoefficient: 1.05, rootDepthM: 0.3, depletionFraction: 0.3 },
  'Allium sativum': { cropCoefficient: 1, rootDepthM: 0.3, depletionFraction: 0.3 },
  'Apium graveolens': { cropCoefficient: 1.05, rootDepthM: 0.3, depletionFraction: 0.2 },
  'Asparagus officinalis': { cropCoefficient: 0.95, rootDepthM: 1.2, depletionFraction: 0.45 },
  'Beta vulgaris': { cropCoefficient: 1.05, rootDepthM: 0.6, depletionFraction: 0.5 },
  'Brassica oleracea': { cropCoefficient: 1.05, rootDepthM: 0.4, depletionFraction: 0.45 },
  'Capsicum annuum': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.3 },
  'Citrullus lanatus': { cropCoefficient: 1, rootDepthM: 0.8, depletionFraction: 0.4 },
  'Cucumis melo': { cropCoefficient: 1.05, rootDepthM: 0.8, depletionFraction: 0.4 },
  'Cucumis sativus': { cropCoefficient: 1, rootDepthM: 0.7, depletionFraction: 0.5 },
  'Cucurbita maxima': { cropCoefficient: 1, rootDepthM: 1, depletionFraction: 0.35 },
  Cucurbita: { cropCoefficient: 0.95, rootDepthM: 0.6, depletionFraction: 0.5 },
  'Daucus carota': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.35 },
  Fragaria: { cropCoefficient: 0.85, rootDepthM: 0.2, depletionFraction: 0.2 },
  'Helianthus annuus': { cropCoefficient: 1.1, rootDepthM: 0.8, depletionFraction: 0.45 },
  'Lactuca sativa': { cropCoefficient: 1, rootDepthM: 0.3, depletionFraction: 0.3 },
  'Malus domestica': { cropCoefficient: 1.2, rootDepthM: 1, depletionFraction: 0.5 },
  'Pastinaca sativa': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.4 },
  'Phaseolus vulgaris': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.45 },
  'Pisum sativum': { cropCoefficient: 1.15, rootDepthM: 0.6, depletionFraction: 0.35 },
  Prunus: { cropCoefficient: 1.2, rootDepthM: 1, depletionFraction: 0.5 },
  'Pyrus communis': { cropCoefficient: 1.2, rootDepthM: 1, depletionFraction: 0.5 },
  'Raphanus sativus': { cropCoefficient: 0.9, rootDepthM: 0.3, depletionFraction: 0.3 },
  'Solanum lycopersicum': { cropCoefficient: 1.15, rootDepthM: 0.7, depletionFraction: 0.4 },
  'Solanum melongena': { cropCoefficient: 1.05, rootDepthM: 0.7, depletionFraction: 0.45 },
  'Solanum tuberosum': { cropCoefficient: 1.15, rootDepthM: 0.4, depletionFraction: 0.35 },
  'Spinacia oleracea': { cropCoefficient: 1, rootDepthM: 0.3, depletionFraction: 0.2 },
  'Vicia faba': { cropCoefficient: 1.15, rootDepthM: 0.5, depletionFraction: 0.45 },
  Vitis: { cropCoefficient: 0.85, rootDepthM: 1, depletionFraction: 0.35 },
  'Zea mays': { cropCoefficient: 1.15, rootDepthM: 0.8, depletionFraction: 0.5 },
};

const WOODY_FORMS: GrowthForm[] = ['conifer', 'palm', 'rose', 'shrub', 'tree'];
/** The tables' berry bushes. */
const DEFAULT_WOODY_CROP = { cropCoefficient: 1.05, rootDepthM: 0.6, depletionFraction: 0.5 };
/** The tables' shallow-rooted small vegetables. */
const DEFAULT_CROP = { cropCoefficient: 1.05, rootDepthM: 0.3, depletionFraction: 0.3 };

export function isWoody(sheet: CropIdentity | undefined): boolean {
  return sheet !== undefined && WOODY_FORMS.includes(sheet.growthForm);
}

export function isListedCrop(sheet: CropIdentity | undefined): boolean {
  return sheet !== undefined && sheet.speciesName in CROPS_BY_SPECIES;
}

export function getCropProperties(sheet: CropIdentity | undefined): CropProperties {
  const listedCrop = sheet && CROPS_BY_SPECIES[sheet.speciesName];
  return listedCrop ?? (isWoody(sheet) ? DEFAULT_WOODY_CROP : DEFAULT_CROP);
}
