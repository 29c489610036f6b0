import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { OfflineNotice } from './OfflineNotice';
import { styles } from './styles/Page.styles';

interface PageProps {
  /** A `Header` or a `StepHeader`. */
  header: ReactNode;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list, which then pads itself with `useBottomInset`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen that is not a scene. */
export function Page({ header, footer, isScrollable = true, children }: PageProps) {
  const { top, bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: useBottomInset() };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which the content is already padded.
      keyboardVerticalOffset={-bottom}
      style={[styles.page, { paddingTop: top }]}
    >
      {header}
      <OfflineNotice />
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footer}
          contentContainerStyle={[styles.footerContent, bottomPadding]}
        >
          {footer}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}
