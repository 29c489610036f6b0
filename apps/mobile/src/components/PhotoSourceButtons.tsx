import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { PhotoPicker } from '../hooks/usePhotoPicker';
import { Button } from './Button';
import { Notice } from './Notice';

/** Camera and library buttons for a `usePhotoPicker`, with the reason when picking failed. */
export function PhotoSourceButtons({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const { pickPhoto, activeSource, failure } = picker;

  return (
    <>
      {failure && (
        <Notice tone="care" message={t(`photo.${failure}`)}>
          {failure === 'cameraDenied' && (
            <Button
              variant="plain"
              label={t('actions.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      <Button
        icon="camera"
        label={t('photo.camera')}
        isLoading={activeSource === 'camera'}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        variant="outline"
        icon="images-outline"
        label={t('photo.library')}
        isLoading={activeSource === 'library'}
        onPress={() => pickPhoto('library')}
      />
    </>
  );
}
