import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Sprite } from '../../components';
import { spotImages } from '../../constants/art';
import { styles } from './styles/MessageRows.styles';

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View style={styles.bubble}>
      <AppText selectable color="inverse">
        {text}
      </AppText>
    </View>
  );
}

export function AssistantRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.assistantRow}>
      <Sprite source={spotImages.assistant} size={40} />
      <View style={styles.assistantContent}>{children}</View>
    </View>
  );
}
