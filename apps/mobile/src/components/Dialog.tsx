import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { styles } from './styles/Dialog.styles';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: DialogProps) {
  const { t } = useTranslation();

  return (
    <Overlay isVisible={isVisible} placement="center" label={title} onClose={onCancel}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered style={styles.message}>
          {message}
        </AppText>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
        <Button
          variant={isDestructive ? 'primary' : 'outline'}
          label={cancelLabel ?? t('actions.cancel')}
          onPress={onCancel}
        />
      </ScrollView>
    </Overlay>
  );
}
