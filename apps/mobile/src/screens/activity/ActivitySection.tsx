import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, QueryView, Skeleton } from '../../components';
import { useActivities, useMarkActivitiesRead } from '../../hooks/queries/activity';
import { ActivityRow } from './ActivityRow';

export function ActivitySection() {
  const { t } = useTranslation('activity');
  const activitiesQuery = useActivities();
  const { items, hasNextPage, loadNextPage } = activitiesQuery;
  const { mutate: markActivitiesRead } = useMarkActivitiesRead();
  const newestUnreadAt = items.find((activity) => !activity.isRead)?.createdAt;

  useEffect(() => {
    if (newestUnreadAt) markActivitiesRead({ until: newestUnreadAt });
  }, [markActivitiesRead, newestUnreadAt]);

  return (
    <>
      <AppText role="heading" variant="heading" color="primary">
        {t('title')}
      </AppText>
      <QueryView query={activitiesQuery} skeleton={<Skeleton rowCount={3} />}>
        {() =>
          items.length === 0 ? (
            <Card>
              <AppText color="secondary">{t('empty')}</AppText>
            </Card>
          ) : (
            items.map((activity) => <ActivityRow key={activity.id} activity={activity} />)
          )
        }
      </QueryView>
      {hasNextPage && <Button variant="plain" label={t('showOlder')} onPress={loadNextPage} />}
    </>
  );
}
