import { isReelUnfinished, type Reel } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Header, Notice, Page, QueryPage, Skeleton, VideoPlayer } from '../../components';
import { useChangeReelMood, useReel } from '../../hooks/queries/reels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { DeleteReelButton } from './DeleteReelButton';
import { ExportButtons } from './ExportButtons';
import { MoodField } from './MoodField';
import { OfflinePage } from './OfflinePage';
import { RenderFailure } from './RenderFailure';
import { RenderProgress } from './RenderProgress';

export function ReelScreen({ route }: StaticScreenProps<{ reelId: string }>) {
  const { t } = useTranslation('studio');
  const reelQuery = useReel(route.params.reelId);
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflinePage />;

  return (
    <QueryPage
      title={t('title')}
      query={reelQuery}
      skeleton={<Skeleton rowCount={1} rowHeight={448} />}
    >
      {(reel) => <ReelPage reel={reel} />}
    </QueryPage>
  );
}

function ReelPage({ reel }: { reel: Reel }) {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();
  const changeMood = useChangeReelMood(reel.id);
  const { id: reelId, video } = reel;
  useAnnouncement(t(`states.${reel.state}`));
  const header = (
    <Header
      title={t(`templates.${reel.template}`)}
      onBack={navigation.goBack}
      action={<DeleteReelButton reelId={reelId} onDeleted={navigation.goBack} />}
    />
  );

  if (isReelUnfinished(reel)) {
    return (
      <Page header={header}>
        <RenderProgress reel={reel} />
      </Page>
    );
  }

  const isMoodReverted = changeMood.isSuccess && changeMood.variables !== reel.mood;
  const postButton = video && (
    <Button
      icon="people"
      label={t('post.action')}
      onPress={() => navigation.navigate('PostReel', { reelId })}
    />
  );
  return (
    <Page header={header} footer={postButton}>
      <RenderFailure reel={reel} />
      {isMoodReverted && (
        <Notice tone="danger" title={t('moodFailed')} message={t('failures.renderFailed')} />
      )}
      {video && (
        <>
          <VideoPlayer video={video} />
          <ExportButtons video={video} fileName={`plotling-${reel.template}.mp4`} />
          <MoodField value={reel.mood} onChange={changeMood.mutate} />
        </>
      )}
    </Page>
  );
}
