import { View } from 'react-native';
import { colors, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/Tag.styles';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'leaf', icon }: TagProps) {
  const { background, text } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="label" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
