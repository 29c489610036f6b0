export { careSheets } from './care-sheets';
export { commonNames } from './names';
