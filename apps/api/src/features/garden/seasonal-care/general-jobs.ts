import { isPotted, type CareSheet, type Exposure } from '@plotling/contract';
import type { GuideId } from '@plotling/data';

export interface JobPlant {
  name: string;
  careSheet: CareSheet | undefined;
  exposure: Exposure;
  isInGround: boolean;
}

type PlantTest = (plant: JobPlant) => boolean;

/** A job that no care sheet schedules. Months are northern ones. */
export interface GeneralJob {
  guideId: GuideId;
  appliesTo: PlantTest;
  /** For a temperate garden. Absent: at any time, also in the tropics. */
  months?: number[];
  cold?: number[];
  mediterranean?: number[];
  /** True if the job is done to the matching plants, and false if they only show an interest. */
  namesPlants?: boolean;
}

const isAny: PlantTest = () => true;
const isIndoors: PlantTest = (plant) => plant.exposure === 'indoor';
const isOutdoors: PlantTest = (plant) => plant.exposure !== 'indoor';
const isInBed: PlantTest = (plant) => !isPotted(plant);
const isOutdoorPot: PlantTest = (plant) => isOutdoors(plant) && isPotted(plant);
const isLawn: PlantTest = (plant) => isOutdoors(plant) && plant.careSheet?.lawn !== undefined;
const isVegetable: PlantTest = ({ exposure, careSheet: sheet }) =>
  exposure !== 'indoor' && sheet?.overwintering === 'clear' && sheet.harvestWindows.length > 0;
const isShrub: PlantTest = (plant) =>
  isInBed(plant) && ['shrub', 'rose', 'berry'].includes(plant.careSheet?.growthForm ?? '');

function createNameTest(speciesName: RegExp): PlantTest {
  return (plant) => isOutdoors(plant) && speciesName.test(plant.careSheet?.speciesName ?? '');
}

/** Most useful first. */
// prettier-ignore
export const GENERAL_JOBS: GeneralJob[] = [
  { guideId: 'sow-indoors', appliesTo: isVegetable, months: [2, 3, 4], cold: [3, 4], mediterranean: [1, 2, 8] },
  { guideId: 'sow-outdoors', appliesTo: isVegetable, months: [3, 4, 5], cold: [5, 6], mediterranean: [2, 3, 9, 10] },
  { guideId: 'harden-off', appliesTo: isVegetable, months: [5], cold: [5, 6], mediterranean: [3, 4] },
  { guideId: 'succession-sowing', appliesTo: isVegetable, months: [6, 7], mediterranean: [4, 11] },
  { guideId: 'winter-vegetables', appliesTo: isVegetable, months: [7, 8], cold: [], mediterranean: [8, 9] },
  { guideId: 'crop-rotation', appliesTo: isVegetable, months: [12, 1, 2] },
  { guideId: 'green-manure', appliesTo: (plant) => isVegetable(plant) && isInBed(plant), months: [8, 9], cold: [8], mediterranean: [10] },
  { guideId: 'blight', appliesTo: createNameTest(/^Solanum (lycopersicum|tuberosum)/), months: [7, 8], mediterranean: [5], namesPlants: true },
  { guideId: 'ripen-tomatoes', appliesTo: createNameTest(/^Solanum lycopersicum/), months: [9, 10], cold: [9], mediterranean: [11], namesPlants: true },
  { guideId: 'thin-fruit', appliesTo: createNameTest(/^(Malus domestica|Pyrus communis|Prunus (domestica|persica))/), months: [6], cold: [7], mediterranean: [5], namesPlants: true },
  { guideId: 'root-runners', appliesTo: createNameTest(/^Fragaria/), months: [7, 8], namesPlants: true },
  { guideId: 'rose-black-spot', appliesTo: createNameTest(/^Rosa\b/), months: [6], cold: [7], mediterranean: [4], namesPlants: true },
  { guideId: 'houseplants-in-winter', appliesTo: isIndoors, months: [11, 12, 1, 2] },
  { guideId: 'spring-jobs', appliesTo: isInBed, months: [3], cold: [4], mediterranean: [2] },
  { guideId: 'autumn-jobs', appliesTo: isInBed, months: [10, 11], cold: [9, 10], mediterranean: [11] },
  { guideId: 'plant-bulbs', appliesTo: isOutdoors, months: [9, 10, 11], cold: [9, 10], mediterranean: [10, 11, 12] },
  { guideId: 'fallen-leaves', appliesTo: isInBed, months: [11], cold: [10], mediterranean: [12] },
  { guideId: 'aerate-lawn', appliesTo: isLawn, months: [9], mediterranean: [10] },
  { guideId: 'slugs', appliesTo: isInBed, months: [4, 5], cold: [6], mediterranean: [3, 10] },
  { guideId: 'control-weeds', appliesTo: isInBed, months: [4, 5, 6], cold: [5, 6, 7], mediterranean: [2, 3, 4] },
  { guideId: 'stake-plants', appliesTo: isInBed, months: [5], cold: [6], mediterranean: [4] },
  { guideId: 'heatwave', appliesTo: isOutdoors, months: [7], cold: [], mediterranean: [6, 7, 8] },
  { guideId: 'holiday-watering', appliesTo: isPotted, months: [7, 8] },
  { guideId: 'pots-in-winter', appliesTo: isOutdoorPot, months: [11, 12], cold: [10, 11], mediterranean: [12] },
  { guideId: 'refresh-large-pot', appliesTo: isPotted, months: [3, 4] },
  { guideId: 'plant-tree', appliesTo: isInBed, months: [11, 2, 3], cold: [5, 9], mediterranean: [11, 12, 1] },
  { guideId: 'softwood-cuttings', appliesTo: isShrub, months: [6], mediterranean: [4] },
  { guideId: 'semi-ripe-cuttings', appliesTo: isShrub, months: [8], mediterranean: [9] },
  { guideId: 'hardwood-cuttings', appliesTo: isShrub, months: [11, 12, 1], cold: [11, 3] },
  { guideId: 'save-seeds', appliesTo: isOutdoors, months: [8, 9], mediterranean: [6, 7] },
  { guideId: 'deer-and-rabbits', appliesTo: isShrub, months: [], cold: [11, 12, 1, 2] },
  { guideId: 'improve-soil', appliesTo: isInBed, months: [11, 12, 2], cold: [10, 4] },
  { guideId: 'plan-garden', appliesTo: isOutdoors, months: [12, 1], cold: [12, 1, 2, 3] },
  { guideId: 'tool-care', appliesTo: isInBed, months: [12, 1, 2], cold: [11, 12, 1, 2, 3] },
  { guideId: 'mower-care', appliesTo: isLawn, months: [12, 2], cold: [11, 3, 4] },
  { guideId: 'store-seeds', appliesTo: isOutdoors, months: [1], cold: [12, 1, 2] },
  { guideId: 'chill-seeds', appliesTo: isInBed, months: [1], cold: [1, 2, 3] },
  { guideId: 'attract-wildlife', appliesTo: isOutdoors, months: [12, 1, 2], cold: [11, 12, 1, 2, 3] },
  { guideId: 'humidity', appliesTo: isIndoors, months: [10, 11, 12, 1, 2] },
  { guideId: 'grow-lights', appliesTo: isIndoors, months: [11, 12, 1], mediterranean: [] },
  { guideId: 'leggy-houseplant', appliesTo: isIndoors, months: [2, 3] },
  { guideId: 'stem-cuttings', appliesTo: isIndoors, months: [4, 5, 6, 7] },
  { guideId: 'sunburn', appliesTo: isIndoors, months: [5, 6] },
  { guideId: 'spider-mites', appliesTo: isIndoors, months: [8, 1] },
  { guideId: 'fungus-gnats', appliesTo: isIndoors, months: [9, 10] },
  { guideId: 'inspect-for-pests', appliesTo: isAny },
  { guideId: 'remove-dead-leaves', appliesTo: isAny },
  { guideId: 'water-houseplants', appliesTo: isIndoors },
  { guideId: 'water-pots', appliesTo: isOutdoorPot },
  { guideId: 'pot-drainage', appliesTo: isPotted },
  { guideId: 'control-weeds', appliesTo: isInBed },
  { guideId: 'start-compost', appliesTo: isInBed },
  { guideId: 'tool-care', appliesTo: isAny },
];
