import { z } from 'zod';

/** What the gardener does in a prune window. It words the task's title. */
export const pruneMethodSchema = z.enum([
  'prune',
  'trim',
  'cutBack',
  'deadhead',
  'pinchTips',
  'thinSideShoots',
  'removeDeadLeaves',
  'removeFlowerStalks',
]);

/** One value for each pruning technique. It selects the guide. */
export const PRUNING_GROUPS = [
  // Shrubs, trees and climbers
  'shrubAfterFlowering',
  'shrubHardInSpring',
  'evergreenShrub',
  'subshrub',
  'coppice',
  'minimal',
  'tree',
  'hedge',
  'conifer',
  'bushRose',
  'shrubRose',
  'climbingRose',
  'ramblingRose',
  'clematisGroup1',
  'clematisGroup2',
  'clematisGroup3',
  'hydrangeaOldWood',
  'hydrangeaNewWood',
  'wisteria',
  'climber',
  // Fruit
  'pomeFruit',
  'stoneFruit',
  'fig',
  'evergreenFruit',
  'grapevine',
  'kiwi',
  'blackcurrant',
  'redcurrant',
  'blueberry',
  'summerCanes',
  'autumnCanes',
  'strawberry',
  // Soft-stemmed plants and houseplants
  'sideShoots',
  'pinchTips',
  'deadhead',
  'perennialCutBack',
  'shearAfterFlowering',
  'deciduousGrass',
  'evergreenGrass',
  'bamboo',
  'bulbFoliage',
  'deadLeaves',
  'flowerStalks',
  'houseplantTrim',
  'orchidSpike',
] as const;
export const pruningGroupSchema = z.enum(PRUNING_GROUPS);
export type PruningGroup = z.infer<typeof pruningGroupSchema>;
