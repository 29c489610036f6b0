import type { SuspendedUser } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, Button, Card, Tag } from '../../components';
import { styles } from '../../components/community/styles/Content.styles';
import { useReinstateUser } from '../../hooks/queries/moderation';

export function SuspendedUserCard({ user }: { user: SuspendedUser }) {
  const { t } = useTranslation('moderation');
  const reinstateUser = useReinstateUser(user.id);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar user={user} />
        <AppText variant="bodyStrong" style={styles.texts}>
          {user.displayName}
        </AppText>
      </View>
      <View style={styles.inline}>
        <Tag tone="danger" icon="ban-outline" label={t(`reasons.${user.reason}`)} />
      </View>
      {user.note !== '' && <AppText variant="caption">{user.note}</AppText>}
      <Button
        variant="outline"
        label={t('suspension.reinstate')}
        isLoading={reinstateUser.isPending}
        onPress={reinstateUser.mutate}
      />
    </Card>
  );
}
