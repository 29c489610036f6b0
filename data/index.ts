export { careSheets } from './care-sheets';
export { lexicons, type Lexicon } from './lexicons';
export { commonNames } from './names';
export { listHostProblems, problems, symptomsByGroup, type Problem } from './problems';
export { problemTexts, type ProblemTextSection } from './problems/locales';
