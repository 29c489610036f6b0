import { ProgressScreen } from './ProgressScreen';

export const progressRoutes = { Progress: ProgressScreen };
