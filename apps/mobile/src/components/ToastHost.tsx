import { Toasts } from '@backpackapp-io/react-native-toast';
import { styles } from './styles/ToastHost.styles';

export function ToastHost() {
  return <Toasts preventScreenReaderFromHiding globalLimit={1} defaultStyle={styles} />;
}
