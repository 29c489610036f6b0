import type { Author } from '@plotling/contract';
import { View } from 'react-native';
import { colors, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { styles } from './styles/Avatar.styles';

const AVATAR_TONES: Tone[] = ['leaf', 'water', 'care', 'danger'];

/** The user's initial on a disc whose color follows from their id. */
export function Avatar({ user }: { user: Pick<Author, 'id' | 'displayName'> }) {
  const toneIndex = parseInt(user.id.slice(-1), 16) % AVATAR_TONES.length;
  const { background, text } = tones[AVATAR_TONES[toneIndex] ?? 'leaf'];
  const [initial] = user.displayName.toUpperCase();

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <AppText variant="heading" color={text} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}
