import { DiagnosisDetailScreen } from './DiagnosisDetailScreen';
import { RecheckScreen } from './RecheckScreen';

export const recoveryRoutes = { DiagnosisDetail: DiagnosisDetailScreen, Recheck: RecheckScreen };
