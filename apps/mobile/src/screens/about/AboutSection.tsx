import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '../../components';
import { useAbout } from '../../hooks/queries/account';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openExternalUrl } from '../../utils/external-url';

export function AboutSection() {
  const { t } = useTranslation('about');
  const navigation = useAppNavigation();
  const contactEmail = useAbout().data?.contactEmail;

  return (
    <RowGroup
      icon="information-circle-outline"
      title={t('title')}
      hint={t('version', { version: Constants.expoConfig?.version })}
    >
      <LinkRow label={t('privacy')} onPress={() => navigation.navigate('PrivacyNotice')} />
      <LinkRow label={t('credits.title')} onPress={() => navigation.navigate('Credits')} />
      {contactEmail && (
        <LinkRow
          icon="mail-outline"
          label={t('contact')}
          value={contactEmail}
          onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
        />
      )}
    </RowGroup>
  );
}
