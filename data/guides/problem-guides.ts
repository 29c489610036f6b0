import type { GuideCategory } from '@plotling/contract';
import { listTaxa, type SheetTaxonomy } from '../taxa';
import { guides, type Guide, type GuideId } from './catalog';

/** Many guides mention these problems, and the ranking below would not find their main one. */
const MAIN_GUIDE_ID_BY_PROBLEM_CODE: Record<string, GuideId> = {
  overwatering: 'overwatered-plant',
  'root-rot': 'overwatered-plant',
  underwatering: 'dried-out-plant',
  'cold-damage': 'frost-damage',
  'heat-stress': 'heatwave',
  'dry-air': 'humidity',
  'hard-water': 'water-quality',
  'low-light': 'grow-lights',
  'root-bound': 'repot',
  'fertiliser-burn': 'overfeeding',
  'nutrient-deficiency': 'feeding-basics',
  'red-thread': 'lawn-patches',
  'urine-scorch': 'lawn-patches',
  'damping-off': 'seedlings-dying',
};

const TROUBLESHOOTING_CATEGORIES: GuideCategory[] = ['pests', 'diseases', 'symptoms'];

/** The guide that best covers a problem of the catalog on this plant. */
export function getProblemGuideId(code: string, sheet: SheetTaxonomy): GuideId {
  const mainGuideId = MAIN_GUIDE_ID_BY_PROBLEM_CODE[code];
  if (mainGuideId) return mainGuideId;
  const taxa = listTaxa(sheet);

  /** Lower is better. */
  function getRank({ id, category, plants }: Guide): number {
    if (id === code) return 0;
    const isAboutPlant = plants.some((taxon) => taxa.includes(taxon));
    if (plants.length > 0 && !isAboutPlant) return 5;
    if (TROUBLESHOOTING_CATEGORIES.includes(category)) return isAboutPlant ? 1 : 2;
    return isAboutPlant ? 3 : 4;
  }

  const [bestGuide] = guides
    .filter((guide) => guide.problems.includes(code))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        first.problems.indexOf(code) - second.problems.indexOf(code),
    );
  return bestGuide?.id ?? 'sick-plant';
}
