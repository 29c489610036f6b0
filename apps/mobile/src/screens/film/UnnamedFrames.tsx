import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CachedPhoto, Card, Touchable } from '../../components';
import { joinDetails } from '../../utils/details';
import type { NamingTarget } from './film-checklist';
import { styles } from './styles/UnnamedFrames.styles';

interface UnnamedFramesProps {
  frames: NamingTarget[];
  onSelect(frame: NamingTarget): void;
}

export function UnnamedFrames({ frames, onSelect }: UnnamedFramesProps) {
  const { t } = useTranslation(['film', 'common']);
  if (frames.length === 0) return null;

  return (
    <Card title={t('unnamed.title')}>
      <AppText variant="caption" color="secondary">
        {t('unnamed.message')}
      </AppText>
      <View style={styles.grid}>
        {frames.map((frame, index) => (
          <Touchable
            key={frame.key}
            aria-label={joinDetails(
              t('unnamed.action'),
              t('common:pager.position', { position: index + 1, total: frames.length }),
            )}
            onPress={() => onSelect(frame)}
            style={styles.cell}
          >
            <CachedPhoto photo={frame.photo} size="thumbnail" label="" style={styles.photo} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
