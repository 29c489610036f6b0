import type { PinFilter } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, GlassAction, Skeleton } from '../../components';
import { usePinPreviews } from '../../hooks/queries/map';
import { PinPreviewCard } from './PinPreviewCard';
import { styles } from './styles/MapScene.styles';

/** `filter` selects the position of one pin. */
export function SelectedPinCard({ filter, onClose }: { filter: PinFilter; onClose(): void }) {
  const { t } = useTranslation();
  const { items, error } = usePinPreviews(filter);
  const [preview] = items;
  const placeholder = error ? (
    <ErrorNotice error={error} />
  ) : (
    <Skeleton rowCount={1} rowHeight={104} />
  );

  return (
    <View style={styles.selection}>
      <View style={styles.previewCard}>
        {preview ? <PinPreviewCard preview={preview} /> : placeholder}
      </View>
      <View style={styles.closeButton}>
        <GlassAction size="small" icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
    </View>
  );
}
