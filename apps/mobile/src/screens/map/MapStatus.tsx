import type { MapPage } from '@plotling/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, GlassSurface, Notice } from '../../components';
import { colors } from '../../constants/theme';
import { getErrorCode } from '../../services/api-error';
import { styles } from './styles/MapScene.styles';

interface MapStatusProps {
  query: UseQueryResult<MapPage>;
  isWholeWorld: boolean;
}

/** The loading, error or empty state, drawn over the map. */
export function MapStatus({ query, isWholeWorld }: MapStatusProps) {
  const { t } = useTranslation(['map', 'common', 'errors']);
  const { data: page, error, isPlaceholderData, refetch } = query;

  if (error) {
    return (
      <Notice tone="danger" message={t(`errors:${getErrorCode(error)}`)}>
        <Button variant="plain" label={t('common:actions.retry')} onPress={refetch} />
      </Notice>
    );
  }
  if (!page || isPlaceholderData) {
    return (
      <GlassSurface style={styles.spinner}>
        <ActivityIndicator accessibilityLabel={t('common:loading')} color={colors.primary} />
      </GlassSurface>
    );
  }
  if (page.items.length + page.clusters.length > 0) return null;
  return (
    <Notice
      tone="leaf"
      icon="flower-outline"
      title={t('empty.title')}
      message={t(isWholeWorld ? 'empty.worldMessage' : 'empty.message')}
    />
  );
}
