import type { About, Language } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { getTranslator } from '../../../lib/translate';

const PRIVACY_SECTIONS = [
  'controller',
  'stored',
  'legalBases',
  'photos',
  'training',
  'visibility',
  'services',
  'retention',
  'rights',
];

export function getAbout({ settings }: AppContext, language: Language): About {
  const translate = getTranslator(language, 'privacy');
  const contactEmail = settings.CONTACT_EMAIL;
  const operator = settings.OPERATOR_IDENTITY || new URL(settings.PUBLIC_URL).hostname;
  const privacyNotice = PRIVACY_SECTIONS.map((section) => ({
    title: translate(`${section}.title`),
    paragraphs: translate(`${section}.text`, { operator, contactEmail }).split('\n\n'),
  }));
  return { contactEmail, privacyNotice, minimumAppVersion: settings.MINIMUM_APP_VERSION };
}
