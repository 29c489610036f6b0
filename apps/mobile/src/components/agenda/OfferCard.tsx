import { View } from 'react-native';
import { AppText, Button, Card, Sprite } from '..';
import { styles } from './styles/OfferCard.styles';

interface OfferCardProps {
  image: number;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
  isSaving?: boolean;
  onAccept(): void;
  onDecline(): void;
}

/** A suggestion above the agenda that one tap accepts or declines. */
export function OfferCard({
  image,
  title,
  message,
  acceptLabel,
  declineLabel,
  isSaving,
  onAccept,
  onDecline,
}: OfferCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Sprite source={image} size={48} />
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button variant="plain" label={declineLabel} isDisabled={isSaving} onPress={onDecline} />
        </View>
        <View style={styles.action}>
          <Button label={acceptLabel} isLoading={isSaving} onPress={onAccept} />
        </View>
      </View>
    </Card>
  );
}
