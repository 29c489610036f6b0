import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LOCALES } from '../../locales';
import { usePreferencesStore } from '../../stores/preferences-store';
import { LanguageSheet } from '../../components/settings/LanguageSheet';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const language = usePreferencesStore((state) => state.language);
  const languageSheet = useDisclosure();

  return (
    <RowGroup icon="person-outline" title={t('profile')}>
      <LinkRow
        label={t('displayName')}
        value={user.displayName}
        onPress={() => navigation.navigate('DisplayName')}
      />
      <LinkRow
        label={t('language')}
        value={LOCALES[language].nativeName}
        onPress={languageSheet.open}
      />
      <LanguageSheet isVisible={languageSheet.isOpen} onClose={languageSheet.close} />
    </RowGroup>
  );
}
