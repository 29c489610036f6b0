export { careSheets } from './care-sheets';
export { guideIdSchema, guides, loadGuideTexts, type Guide, type GuideId } from './guides/catalog';
export * from './guides/fact-guides';
export { getTaskGuideId, listPlantGuides } from './guides/plant-guides';
export { getProblemGuideId } from './guides/problem-guides';
export { lexicons, type Lexicon } from './lexicons';
export { commonNames } from './names';
export {
  listHostProblems,
  PROBLEM_FREQUENCIES,
  problems,
  symptomsByGroup,
  type Problem,
  type ProblemCondition,
} from './problems';
export { problemTexts, type ProblemTextSection } from './problems/locales';
export { listTaxa } from './taxa';
