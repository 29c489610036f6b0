import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { styles } from './styles/Sheet.styles';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet. It covers toasts, so show errors inside it with a `Notice`. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <Overlay isVisible={isVisible} placement="bottom" label={title} onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
