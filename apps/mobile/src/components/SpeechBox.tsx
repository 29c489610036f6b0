import { View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { styles } from './styles/SpeechBox.styles';

export function SpeechBox({ text }: { text: string }) {
  return (
    <View style={styles.container}>
      <View style={styles.box}>
        <AppText variant="heading" isCentered maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {text}
        </AppText>
      </View>
      <View style={styles.tail} />
    </View>
  );
}
