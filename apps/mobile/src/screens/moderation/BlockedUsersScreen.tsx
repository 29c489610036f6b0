import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Button,
  Card,
  EmptyState,
  Header,
  Page,
  PagedList,
} from '../../components';
import { spotImages } from '../../constants/art';
import { useBlockedUsers, useUnblockUser } from '../../hooks/queries/moderation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from '../../components/community/styles/Content.styles';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const blockedQuery = useBlockedUsers();
  const unblockUser = useUnblockUser();

  return (
    <Page
      isScrollable={false}
      header={<Header title={t('blocked.title')} onBack={navigation.goBack} />}
    >
      <PagedList
        query={blockedQuery}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <Card style={[styles.card, styles.row]}>
            <Avatar user={user} />
            <AppText variant="bodyStrong" style={styles.texts}>
              {user.displayName}
            </AppText>
            <Button
              variant="plain"
              label={t('blocked.unblock')}
              onPress={() => unblockUser.mutate(user.id)}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            image={spotImages.lock}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
