import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '../components';
import { colors } from '../constants/theme';
import type { DatePickerProps } from '../types/device-services';
import { getDateLocale } from '../utils/date-locale';

/** Android's picker is a system dialog; the iOS picker is a view that needs a sheet around it. */
export function DatePicker(props: DatePickerProps) {
  if (Platform.OS === 'android') return props.isVisible && <DialogPicker {...props} />;

  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <InlinePicker {...props} />
    </Sheet>
  );
}

/** Opens once. The library's component reopens on each render, which resets the selection. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlinePicker({ mode, value, minimumDate, maximumDate, onConfirm }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(value);

  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={getDateLocale(i18n.language)}
        accentColor={colors.primary}
        themeVariant="light"
        onValueChange={(_event, date) => setDraft(date)}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(draft)} />
    </>
  );
}
