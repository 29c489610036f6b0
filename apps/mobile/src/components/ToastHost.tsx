import { Toasts } from '@backpackapp-io/react-native-toast';
import { sizes } from '../constants/theme';
import { styles } from './styles/ToastHost.styles';

/** Keeps toasts off the header's buttons. */
const HEADER_INSETS = { top: sizes.touchTarget };

export function ToastHost() {
  return (
    <Toasts
      preventScreenReaderFromHiding
      globalLimit={1}
      extraInsets={HEADER_INSETS}
      defaultStyle={styles}
    />
  );
}
