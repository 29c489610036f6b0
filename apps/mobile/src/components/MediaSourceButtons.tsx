import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { MediaPicker } from '../hooks/useMediaPicker';
import { Button } from './Button';
import { Notice } from './Notice';

interface MediaSourceButtonsProps {
  mediaType: 'photo' | 'video';
  picker: MediaPicker;
}

/** Camera and library buttons for a `useMediaPicker`, with the reason when picking failed. */
export function MediaSourceButtons({ mediaType, picker }: MediaSourceButtonsProps) {
  const { t } = useTranslation();
  const { pickMedia, activeSource, failure } = picker;

  return (
    <>
      {failure && (
        <Notice tone="care" message={t(`${mediaType}.${failure}`)}>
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
        icon={mediaType === 'photo' ? 'camera' : 'videocam'}
        label={t(`${mediaType}.camera`)}
        isLoading={activeSource === 'camera'}
        onPress={() => pickMedia('camera')}
      />
      <Button
        variant="outline"
        icon="images-outline"
        label={t(`${mediaType}.library`)}
        isLoading={activeSource === 'library'}
        onPress={() => pickMedia('library')}
      />
    </>
  );
}
