import { DiagnoseScreen } from './DiagnoseScreen';

export const diagnoseRoutes = { Diagnose: DiagnoseScreen };
