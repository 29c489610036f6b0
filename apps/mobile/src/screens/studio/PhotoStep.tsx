import { REEL_LIMITS } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  ChipGroup,
  EmptyState,
  LiveText,
  Notice,
  Page,
  PagedList,
  Skeleton,
} from '../../components';
import { spotImages } from '../../constants/art';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { getPhotoKey, type DraftPhoto } from '../../utils/local-photo';
import { PhotoCheckbox } from './PhotoCheckbox';
import { styles } from './styles/PhotoStep.styles';
import type { ReelDraft } from './useReelDraft';

interface PhotoStepProps {
  header: ReactNode;
  draft: ReelDraft;
  onContinue(): void;
}

export function PhotoStep({ header, draft, onContinue }: PhotoStepProps) {
  const { t } = useTranslation('studio');

  const footer = (
    <>
      <LiveText variant="caption" color="secondary" isCentered>
        {draft.hasEnoughPhotos
          ? t('photos.selected', { ...REEL_LIMITS, selectedCount: draft.photos.length })
          : t('photos.range', REEL_LIMITS)}
      </LiveText>
      <Button label={t('photos.next')} isDisabled={!draft.hasEnoughPhotos} onPress={onContinue} />
    </>
  );

  return (
    <Page header={header} footer={footer} isScrollable={false}>
      <PagedList<DraftPhoto>
        query={draft.candidates}
        numColumns={3}
        keyExtractor={getPhotoKey}
        renderItem={({ item }) => <PhotoCheckbox photo={item} draft={draft} />}
        ItemSeparatorComponent={null}
        skeleton={<Skeleton columnCount={3} rowHeight={108} />}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={<PhotoSources draft={draft} />}
        emptyState={
          <EmptyState
            image={spotImages.camera}
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
          />
        }
      />
    </Page>
  );
}

function PhotoSources({ draft }: { draft: ReelDraft }) {
  const { t } = useTranslation('studio');
  const picker = usePhotoPicker(draft.addLibraryPhoto, draft.freeSlotCount);

  return (
    <View style={styles.sources}>
      <AppText role="heading" variant="title" color="primary">
        {t('photos.title')}
      </AppText>
      {draft.isTimelapse && draft.plantOptions.length > 0 && (
        <View style={styles.plantChips}>
          <ChipGroup
            isScrollable
            label={t('photos.plant')}
            options={draft.plantOptions}
            value={draft.plantId}
            onChange={draft.selectPlant}
          />
        </View>
      )}
      <Button
        variant="outline"
        icon="images-outline"
        label={t('photos.library')}
        isDisabled={draft.freeSlotCount === 0}
        isLoading={picker.activeSource !== null}
        onPress={() => picker.pickMedia('library')}
      />
      {picker.failure && <Notice tone="care" message={t('photos.skipped')} />}
    </View>
  );
}
