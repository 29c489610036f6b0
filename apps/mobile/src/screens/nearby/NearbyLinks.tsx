import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite, Touchable } from '../../components';
import { spotImages } from '../../constants/art';
import { useThreads } from '../../hooks/queries/threads';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/NearbyList.styles';
import { UnreadCount } from './UnreadCount';

export function NearbyLinks() {
  const { t } = useTranslation('nearby');
  const unreadCount = useThreads().items.reduce((sum, thread) => sum + thread.unreadCount, 0);

  return (
    <View style={styles.row}>
      <LinkTile route="OwnListings" image={spotImages.signpost} label={t('own.title')} />
      <LinkTile route="ThreadList" image={spotImages.speech} label={t('threads.title')}>
        <UnreadCount count={unreadCount} />
      </LinkTile>
    </View>
  );
}

interface LinkTileProps {
  route: 'OwnListings' | 'ThreadList';
  image: number;
  label: string;
  children?: ReactNode;
}

function LinkTile({ route, image, label, children }: LinkTileProps) {
  const navigation = useAppNavigation();

  return (
    <Touchable onPress={() => navigation.navigate(route)} style={styles.link}>
      <Sprite source={image} size={32} />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}
