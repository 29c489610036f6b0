import type { Video } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Notice } from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { showToast } from '../../utils/toasts';
import { styles } from './styles/ExportButtons.styles';
import { useAppMutation } from '../../hooks/useAppMutation';

export function ExportButtons({ video, fileName }: { video: Video; fileName: string }) {
  const { t } = useTranslation(['studio', 'common']);
  const { fileExporter } = useDeviceServices();
  const file = { url: video.url, name: fileName, type: 'video/mp4' };

  const saveVideo = useAppMutation({
    mutationFn: () => fileExporter.saveToGallery(file),
    onSuccess: (result) => {
      if (result === 'saved') showToast(t('export.saved'));
    },
    invalidates: [],
  });
  const shareVideo = useAppMutation({
    mutationFn: () => fileExporter.shareFile(file),
    invalidates: [],
  });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.cell}>
          <Button
            variant="outline"
            icon="download-outline"
            label={t('common:actions.save')}
            isLoading={saveVideo.isPending}
            isDisabled={shareVideo.isPending}
            onPress={saveVideo.mutate}
          />
        </View>
        <View style={styles.cell}>
          <Button
            variant="outline"
            icon="share-outline"
            label={t('export.share')}
            isLoading={shareVideo.isPending}
            isDisabled={saveVideo.isPending}
            onPress={shareVideo.mutate}
          />
        </View>
      </View>
      {saveVideo.data === 'permissionDenied' && (
        <Notice tone="care" message={t('export.denied')}>
          <Button
            variant="plain"
            label={t('common:actions.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
    </>
  );
}
