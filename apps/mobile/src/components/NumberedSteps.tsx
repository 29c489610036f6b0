import { View } from 'react-native';
import { AppText } from './AppText';
import { styles } from './styles/NumberedSteps.styles';

export function NumberedSteps({ steps }: { steps: string[] }) {
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <View style={styles.number}>
        <AppText variant="label" color="primary">
          {index + 1}
        </AppText>
      </View>
      <AppText style={styles.text}>{step}</AppText>
    </View>
  ));
}
