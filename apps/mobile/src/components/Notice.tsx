import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/Notice.styles';

const ANNOUNCED_TONES: Tone[] = ['care', 'danger'];

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** An inline warning, error or hint, with optional actions as children. */
export function Notice({ tone, icon = 'alert-circle', title, message, children }: NoticeProps) {
  const { background, text } = tones[tone];
  const fullText = [title, message].filter(Boolean).join(', ');
  useAnnouncement(ANNOUNCED_TONES.includes(tone) ? fullText : null);

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={text} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={text}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
