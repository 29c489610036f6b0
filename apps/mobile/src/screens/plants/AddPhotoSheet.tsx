import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  PhotoSourceButtons,
  Sheet,
  TapedPhoto,
  WaitingBar,
} from '../../components';
import { useAddPlantPhoto } from '../../hooks/queries/plant-photos';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useRetryOnReconnect } from '../../hooks/useRetryOnReconnect';
import { getErrorCode, isConnectionErrorCode } from '../../services/api-error';
import type { LocalPhoto } from '../../utils/local-photo';
import { showToast } from '../../utils/toasts';

interface AddPhotoSheetProps {
  plantId: string;
  isVisible: boolean;
  /** Called when an upload fails, in case the sheet was closed in the meantime. */
  onOpen(): void;
  onClose(): void;
}

export function AddPhotoSheet({ plantId, isVisible, onOpen, onClose }: AddPhotoSheetProps) {
  const { t } = useTranslation(['plants', 'scan', 'common', 'errors']);
  const addPhoto = useAddPlantPhoto(plantId);
  const picker = usePhotoPicker(savePhoto);

  function savePhoto(localPhoto: LocalPhoto) {
    addPhoto.mutate(localPhoto, {
      onSuccess: () => {
        onClose();
        showToast(t('photos.added'));
      },
      onError: onOpen,
    });
  }

  useRetryOnReconnect(isConnectionErrorCode(getErrorCode(addPhoto.error)), () => {
    if (isVisible && addPhoto.variables) savePhoto(addPhoto.variables);
  });

  return (
    <Sheet isVisible={isVisible} title={t('photos.add')} onClose={onClose}>
      {(addPhoto.isPending || addPhoto.isError) && (
        <TapedPhoto photo={addPhoto.variables} width={160} label={t('scan:photo')} />
      )}
      {addPhoto.isError && (
        <Notice
          tone="danger"
          title={t(`errors:${getErrorCode(addPhoto.error)}`)}
          message={t('scan:photoKept')}
        >
          <Button
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={() => savePhoto(addPhoto.variables)}
          />
        </Notice>
      )}
      {addPhoto.isPending ? (
        <WaitingBar captions={[t('scan:waiting.upload')]} />
      ) : (
        <PhotoSourceButtons picker={picker} />
      )}
    </Sheet>
  );
}
