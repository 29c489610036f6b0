import type { Concept } from '../../../knowledge/text/terms';

/** What care sheets answer, most specific first: "water after repotting" is about repotting. */
export const CARE_TOPICS = [
  'overwinter',
  'spacing',
  'size',
  'repot',
  'propagate',
  'divide',
  'mow',
  'prune',
  'feed',
  'mulch',
  'humidity',
  'harvest',
  'water',
  'sow',
  'hardiness',
  'soil',
  'light',
  'planting',
  'bloom',
] as const satisfies Concept[];
export type CareTopic = (typeof CARE_TOPICS)[number];

export const HOUSEHOLD_CONCEPTS: Concept[] = ['cats', 'dogs', 'people', 'pets'];
export const SAFETY_CONCEPTS: Concept[] = [
  'toxic',
  'harmful',
  'safe',
  'edible',
  ...HOUSEHOLD_CONCEPTS,
];

/** Groups of plants. A question that names one does not follow up on an earlier plant. */
export const PLANT_GROUP_CONCEPTS: Concept[] = [
  'tree',
  'shrub',
  'climber',
  'hedge',
  'vegetables',
  'herbs',
  'seedling',
];

/** They shape a question without being its subject. */
export const QUESTION_CONCEPTS: Concept[] = [
  'when',
  'howOften',
  'why',
  'which',
  'where',
  'whereIs',
  'howMany',
  'last',
  'own',
  'present',
  'tomorrow',
  'subordinator',
];
