import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '..';
import { guideImages } from '../../constants/art';
import { styles } from './styles/PhotoGuide.styles';

const MISTAKES = ['tooFar', 'blurry', 'crowded'] as const;

export interface PhotoGuideProps {
  example: 'good' | 'symptom';
  title: string;
  message: string;
}

export function PhotoGuide({ example, title, message }: PhotoGuideProps) {
  const { t } = useTranslation('scan');

  return (
    <View style={styles.guide}>
      <View style={styles.goodExample}>
        <Example image={guideImages[example]} isGood />
      </View>
      <AppText role="heading" variant="heading" color="primary" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
      <View style={styles.mistakes}>
        {MISTAKES.map((mistake) => (
          <View key={mistake} style={styles.mistake}>
            <Example image={guideImages[mistake]} isGood={false} />
            <AppText variant="label" color="secondary" isCentered>
              {t(`guide.${mistake}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

function Example({ image, isGood }: { image: number; isGood: boolean }) {
  return (
    <View aria-hidden>
      <Image source={image} style={styles.image} />
      <View style={[styles.badge, isGood && styles.goodBadge]}>
        <Icon name={isGood ? 'checkmark' : 'close'} size={isGood ? 26 : 16} color="inverse" />
      </View>
    </View>
  );
}
