// Figures from FAO Irrigation and Drainage Paper 56 (Allen et al., 1998), tables 12, 19 and 22.
import type { CareSheet, DroughtTolerance, GrowthForm, SoilType } from '@plotling/contract';

interface CropProperties {
  /** The mid-season Kc, which is the year's highest. */
  cropCoefficient: number;
  /** The low end of the table's range. */
  rootDepthM: number;
  /** p: the share of the available water that the plant takes without stress. */
  depletionFraction: number;
}

export interface WaterUse extends CropProperties {
  /** The share of the available water whose use makes a watering due. */
  wateringFraction: number;
}

type CropIdentity = Pick<CareSheet, 'speciesName' | 'kindOf' | 'growthForm' | 'droughtTolerance'>;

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
  'Brassica napus': { cropCoefficient: 1.1, rootDepthM: 0.5, depletionFraction: 0.5 },
  'Brassica oleracea': { cropCoefficient: 1.05, rootDepthM: 0.4, depletionFraction: 0.45 },
  'Capsicum annuum': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.3 },
  'Citrullus lanatus': { cropCoefficient: 1, rootDepthM: 0.8, depletionFraction: 0.4 },
  'Cucumis melo': { cropCoefficient: 1.05, rootDepthM: 0.8, depletionFraction: 0.4 },
  'Cucumis sativus': { cropCoefficient: 1, rootDepthM: 0.7, depletionFraction: 0.5 },
  'Cucurbita maxima': { cropCoefficient: 1, rootDepthM: 1, depletionFraction: 0.35 },
  'Cucurbita moschata': { cropCoefficient: 1, rootDepthM: 1, depletionFraction: 0.35 },
  Cucurbita: { cropCoefficient: 0.95, rootDepthM: 0.6, depletionFraction: 0.5 },
  'Daucus carota': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.35 },
  Fragaria: { cropCoefficient: 0.85, rootDepthM: 0.2, depletionFraction: 0.2 },
  'Helianthus annuus': { cropCoefficient: 1.1, rootDepthM: 0.8, depletionFraction: 0.45 },
  'Lactuca sativa': { cropCoefficient: 1, rootDepthM: 0.3, depletionFraction: 0.3 },
  'Malus domestica': { cropCoefficient: 1.2, rootDepthM: 1, depletionFraction: 0.5 },
  'Pastinaca sativa': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.4 },
  'Phaseolus coccineus': { cropCoefficient: 1.05, rootDepthM: 0.5, depletionFraction: 0.45 },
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
/** The tables' lettuce, cabbage and berry bushes. */
const DEFAULT_CROPS: Record<DroughtTolerance, CropProperties> = {
  low: { cropCoefficient: 1, rootDepthM: 0.3, depletionFraction: 0.3 },
  moderate: { cropCoefficient: 1.05, rootDepthM: 0.4, depletionFraction: 0.45 },
  high: DEFAULT_WOODY_CROP,
};

/** A crop is watered at this share of the readily available water; the rest is a safety margin. */
const ALLOWED_DEPLETION_SHARE = 0.8;
/** Table 12's initial Kc of small vegetables, the highest among the listed crops. */
const INITIAL_CROP_COEFFICIENT = 0.7;
const INITIAL_ROOT_DEPTH_M = { seedling: 0.15, woody: 0.3 };

/** Our estimates. An established plant has to stay healthy, not to give a field crop's yield. */
const ESTABLISHED_WATER_USE: Record<DroughtTolerance, Omit<WaterUse, 'rootDepthM'>> = {
  low: { cropCoefficient: 0.8, depletionFraction: 0.5, wateringFraction: 0.55 },
  moderate: { cropCoefficient: 0.7, depletionFraction: 0.5, wateringFraction: 0.7 },
  high: { cropCoefficient: 0.5, depletionFraction: 0.5, wateringFraction: 0.8 },
};
const ESTABLISHED_ROOT_DEPTHS_M: Partial<Record<GrowthForm, number>> = {
  tree: 1,
  conifer: 0.8,
  palm: 0.8,
  shrub: 0.7,
  rose: 0.7,
  climber: 0.7,
  berry: 0.6,
};
const DEFAULT_ESTABLISHED_ROOT_DEPTH_M = 0.5;
const SUCCULENT_FORMS: GrowthForm[] = ['cactus', 'rosette'];
const SUCCULENT_CROP_COEFFICIENT = 0.2;

export function isListedCrop(sheet: CropIdentity | undefined): boolean {
  return findListedCrop(sheet) !== undefined;
}

export function getCropProperties(sheet: CropIdentity | undefined): CropProperties {
  return (
    findListedCrop(sheet) ??
    (isWoody(sheet) ? DEFAULT_WOODY_CROP : DEFAULT_CROPS[sheet?.droughtTolerance ?? 'low'])
  );
}

/** For a crop or a young plant. Its roots and leaves grow linearly with `rootGrowth`, from 0 to 1. */
export function getCropWaterUse(sheet: CropIdentity | undefined, rootGrowth: number): WaterUse {
  const { cropCoefficient, rootDepthM, depletionFraction } = getCropProperties(sheet);
  const interpolate = (initial: number, mature: number) =>
    initial + (mature - initial) * rootGrowth;
  return {
    cropCoefficient: interpolate(INITIAL_CROP_COEFFICIENT, cropCoefficient),
    rootDepthM: interpolate(
      INITIAL_ROOT_DEPTH_M[isWoody(sheet) ? 'woody' : 'seedling'],
      rootDepthM,
    ),
    depletionFraction,
    wateringFraction: ALLOWED_DEPLETION_SHARE * depletionFraction,
  };
}

export function getEstablishedWaterUse(sheet: CropIdentity | undefined): WaterUse {
  const rootDepthM =
    findListedCrop(sheet)?.rootDepthM ??
    (sheet && ESTABLISHED_ROOT_DEPTHS_M[sheet.growthForm]) ??
    DEFAULT_ESTABLISHED_ROOT_DEPTH_M;
  const waterUse = { ...ESTABLISHED_WATER_USE[sheet?.droughtTolerance ?? 'moderate'], rootDepthM };
  const isSucculent =
    sheet?.droughtTolerance === 'high' && SUCCULENT_FORMS.includes(sheet.growthForm);
  return isSucculent ? { ...waterUse, cropCoefficient: SUCCULENT_CROP_COEFFICIENT } : waterUse;
}

/** A kind, such as kale, has the figures of its general sheet. */
function findListedCrop(sheet: CropIdentity | undefined): CropProperties | undefined {
  return sheet && (CROPS_BY_SPECIES[sheet.speciesName] ?? CROPS_BY_SPECIES[sheet.kindOf ?? '']);
}

function isWoody(sheet: CropIdentity | undefined): boolean {
  return sheet !== undefined && WOODY_FORMS.includes(sheet.growthForm);
}
