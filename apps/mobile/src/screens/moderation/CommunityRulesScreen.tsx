import { useTranslation } from 'react-i18next';
import { Card, Header, Page } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RuleList } from '../../components/moderation/RuleList';

export function CommunityRulesScreen() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();

  return (
    <Page header={<Header title={t('rules.title')} onBack={navigation.goBack} />}>
      <Card>
        <RuleList />
      </Card>
    </Page>
  );
}
