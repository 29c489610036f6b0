import type { Author } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar } from '../../components';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { styles } from './styles/Byline.styles';

interface BylineProps {
  content: { author: Author; createdAt: string; editedAt?: string | null; gardenName?: string };
  /** A `ContentMenu`. */
  children?: ReactNode;
}

/** Who wrote `content`, and when. */
export function Byline({ content, children }: BylineProps) {
  const { t } = useTranslation('community');
  const { author, createdAt, editedAt, gardenName } = content;
  const details = [gardenName, useRelativeTime(createdAt), editedAt && t('edited')];

  return (
    <View style={styles.byline}>
      <View style={styles.author}>
        <Avatar user={author} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
