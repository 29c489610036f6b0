import type { Author } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Avatar, Touchable } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { joinDetails } from '../../utils/details';
import { styles } from './styles/Byline.styles';

interface BylineProps {
  content: { author: Author; createdAt: string; editedAt?: string | null; gardenName?: string };
  /** Set on the author's garden page, which the byline would otherwise open again. */
  isOnGardenPage?: boolean;
  /** A `ContentMenu`. */
  children?: ReactNode;
}

/** Who wrote `content`, and when. It opens the author's garden if the user may see that. */
export function Byline({ content, isOnGardenPage, children }: BylineProps) {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const { author, createdAt, editedAt, gardenName } = content;
  const { gardenId } = author;
  const age = useRelativeTime(createdAt);

  return (
    <View style={styles.byline}>
      <Touchable
        disabled={!gardenId || isOnGardenPage}
        onPress={() => gardenId && navigation.push('GardenPage', { gardenId })}
        style={styles.author}
      >
        <Avatar user={author} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {author.displayName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(gardenName, age, editedAt && t('edited'))}
          </AppText>
        </View>
      </Touchable>
      {children}
    </View>
  );
}
