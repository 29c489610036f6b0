import type { BadgeCode } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite } from '..';
import { badgeImages } from '../../constants/art';
import { styles } from './styles/Badges.styles';

/** The badges on a garden page. */
export function EarnedBadges({ codes }: { codes: BadgeCode[] }) {
  const { t } = useTranslation('progress');
  if (codes.length === 0) return null;

  return (
    <View style={styles.row}>
      {codes.map((code) => (
        <View key={code} accessible style={styles.rowItem}>
          <Sprite source={badgeImages[code]} size={48} />
          <AppText variant="label" color="secondary">
            {t(`badges.${code}.name`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
