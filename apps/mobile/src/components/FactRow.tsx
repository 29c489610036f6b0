import { View } from 'react-native';
import { colors, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Sprite } from './Sprite';
import { styles } from './styles/FactRow.styles';

interface FactRowProps {
  image: number;
  tone: Tone;
  label: string;
  value: string;
  detail?: string;
  /** False inside a control, which has its own label. */
  isAccessible?: boolean;
}

/** A care fact, led by a pastel disc. */
export function FactRow({ image, tone, label, value, detail, isAccessible = true }: FactRowProps) {
  return (
    <View accessible={isAccessible} style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors[tones[tone].background] }]}>
        <Sprite source={image} size={32} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
