import { ScanScreen } from './ScanScreen';

export const scanRoutes = { Scan: ScanScreen };
