import type { ReelTemplate, StudioPhoto } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardDialog, Page, QueryPage, Skeleton, StepHeader } from '../../components';
import { useCreateReel, useStudioPhotos } from '../../hooks/queries/reels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MoodField } from './MoodField';
import { OfflinePage } from './OfflinePage';
import { PhotoOrderEditor } from './PhotoOrderEditor';
import { PhotoStep } from './PhotoStep';
import { useReelDraft } from './useReelDraft';

export function NewReelScreen({ route }: StaticScreenProps<{ template: ReelTemplate }>) {
  const { template } = route.params;
  const { t } = useTranslation('studio');
  const photosQuery = useStudioPhotos();

  return (
    <QueryPage
      title={t(`templates.${template}`)}
      query={photosQuery}
      skeleton={<Skeleton columnCount={3} rowHeight={108} />}
    >
      {(gardenPhotos) => <ReelEditor template={template} gardenPhotos={gardenPhotos} />}
    </QueryPage>
  );
}

interface ReelEditorProps {
  template: ReelTemplate;
  gardenPhotos: StudioPhoto[];
}

function ReelEditor({ template, gardenPhotos }: ReelEditorProps) {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const draft = useReelDraft(template, gardenPhotos);
  const guard = useDiscardGuard(draft.isDirty);
  const createReel = useCreateReel();
  const [step, setStep] = useState<'photos' | 'order'>('photos');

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
      {isOnline && step === 'order' && (
        <Page
          header={<StepHeader stepNumber={2} stepCount={2} onBack={() => setStep('photos')} />}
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
      <DiscardDialog guard={guard} />
    </>
  );
}
