import { useTranslation } from 'react-i18next';
import { AppText, Card, Header, Page, QueryView } from '../../components';
import { useAbout } from '../../hooks/queries/account';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function PrivacyNoticeScreen() {
  const { t } = useTranslation('about');
  const navigation = useAppNavigation();
  const aboutQuery = useAbout();

  return (
    <Page header={<Header title={t('privacy')} onBack={navigation.goBack} />}>
      <QueryView query={aboutQuery}>
        {({ privacyNotice }) =>
          privacyNotice.map(({ title, paragraphs }) => (
            <Card key={title} title={title}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable color="secondary">
                  {paragraph}
                </AppText>
              ))}
            </Card>
          ))
        }
      </QueryView>
    </Page>
  );
}
