import { CreditsScreen } from './CreditsScreen';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';

export const aboutRoutes = { PrivacyNotice: PrivacyNoticeScreen, Credits: CreditsScreen };
