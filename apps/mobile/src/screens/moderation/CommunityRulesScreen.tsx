import { useTranslation } from 'react-i18next';
import { Card, Header, Page } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RuleList } from '../../components/moderation/RuleList';
import { SuspensionNotice } from '../../components/moderation/SuspensionNotice';
import { useUser } from '../../hooks/queries/user';

export function CommunityRulesScreen() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const suspension = useUser().data?.suspension;

  return (
    <Page header={<Header title={t('rules.title')} onBack={navigation.goBack} />}>
      {suspension && <SuspensionNotice suspension={suspension} />}
      <Card>
        <RuleList />
      </Card>
    </Page>
  );
}
