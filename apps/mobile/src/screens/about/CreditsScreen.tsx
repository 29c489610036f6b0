import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Header, Icon, Page, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openExternalUrl } from '../../utils/external-url';
import { CREDIT_GROUPS, type Credit } from './credits';
import { styles } from './styles/CreditsScreen.styles';

export function CreditsScreen() {
  const { t, i18n } = useTranslation('about');
  const navigation = useAppNavigation();

  return (
    <Page header={<Header title={t('credits.title')} onBack={navigation.goBack} />}>
      <AppText color="secondary">{t('credits.intro')}</AppText>
      {CREDIT_GROUPS.map(({ titleKey, credits }) => (
        <Card key={titleKey} title={i18n.t(titleKey)}>
          {credits.map((credit) => (
            <CreditLink key={credit.name} {...credit} />
          ))}
        </Card>
      ))}
    </Page>
  );
}

function CreditLink({ name, attribution, url }: Credit) {
  return (
    <Touchable role="link" onPress={() => openExternalUrl(url)} style={styles.link}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {attribution}
        </AppText>
      </View>
      <Icon name="open-outline" size={18} color="secondary" />
    </Touchable>
  );
}
