import { useTranslation } from 'react-i18next';
import { OptionSheet } from '..';
import { APP_LANGUAGES, LOCALES } from '../../locales';
import { usePreferencesStore } from '../../stores/preferences-store';

const LANGUAGE_OPTIONS = APP_LANGUAGES.map((value) => ({
  value,
  label: LOCALES[value].nativeName,
}));

export function LanguageSheet(sheetProps: { isVisible: boolean; onClose(): void }) {
  const { t } = useTranslation('settings');
  const { language, setLanguage } = usePreferencesStore();

  return (
    <OptionSheet
      {...sheetProps}
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
