import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, Page } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BELL_SECTIONS } from '../../registries/bell-sections';
import { styles } from './styles/BellScreen.styles';

export function BellScreen() {
  const { t } = useTranslation('bell');
  const navigation = useAppNavigation();

  return (
    <Page header={<Header title={t('title')} onBack={navigation.goBack} />}>
      {Object.entries(BELL_SECTIONS).map(([key, Section]) => (
        <View key={key} style={styles.section}>
          <Section />
        </View>
      ))}
    </Page>
  );
}
