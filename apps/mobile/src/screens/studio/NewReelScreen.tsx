import type { ReelTemplate, StudioPlant } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardDialog, Page, QueryPage, Skeleton, StepHeader } from '../../components';
import { useCreateReel, useStudioPlants } from '../../hooks/queries/reels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStepBack } from '../../hooks/useStepBack';
import { MoodField } from './MoodField';
import { OfflinePage } from './OfflinePage';
import { PhotoOrderEditor } from './PhotoOrderEditor';
import { PhotoStep } from './PhotoStep';
import { useReelDraft } from './useReelDraft';

export function NewReelScreen({ route }: StaticScreenProps<{ template: ReelTemplate }>) {
  const { template } = route.params;
  return template === 'timelapse' ? <TimelapseEditor /> : <ReelEditor template={template} />;
}

function TimelapseEditor() {
  const { t } = useTranslation('studio');
  const plantsQuery = useStudioPlants();

  return (
    <QueryPage
      title={t('templates.timelapse')}
      query={plantsQuery}
      skeleton={<Skeleton columnCount={3} rowHeight={108} />}
    >
      {(plants) => <ReelEditor template="timelapse" plants={plants} />}
    </QueryPage>
  );
}

interface ReelEditorProps {
  template: ReelTemplate;
  plants?: StudioPlant[];
}

function ReelEditor({ template, plants = [] }: ReelEditorProps) {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const draft = useReelDraft(template, plants);
  const createReel = useCreateReel();
  const [step, setStep] = useState<'photos' | 'order'>('photos');
  const isOrdering = isOnline && step === 'order';
  const guard = useDiscardGuard(draft.isDirty && !isOrdering);
  useStepBack(isOrdering, () => setStep('photos'));

  function submitDraft() {
    createReel.mutate(
      { template, photos: draft.photos, mood: draft.mood },
      {
        onSuccess: (reel) => {
          guard.allowLeaving();
          navigation.replace('Reel', { reelId: reel.id });
        },
      },
    );
  }

  return (
    <>
      {!isOnline && <OfflinePage />}
      {isOnline && step === 'photos' && (
        <PhotoStep
          header={<StepHeader stepNumber={1} stepCount={2} onBack={navigation.goBack} />}
          draft={draft}
          onContinue={() => setStep('order')}
        />
      )}
      {isOrdering && (
        <Page
          header={<StepHeader stepNumber={2} stepCount={2} onBack={navigation.goBack} />}
          footer={
            <Button
              icon="film-outline"
              label={t('create')}
              isLoading={createReel.isPending}
              onPress={submitDraft}
            />
          }
        >
          <PhotoOrderEditor draft={draft} />
          <MoodField value={draft.mood} onChange={draft.setMood} />
        </Page>
      )}
      <DiscardDialog guard={guard} isSaving={createReel.isPending} />
    </>
  );
}
