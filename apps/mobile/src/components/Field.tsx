import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { styles } from './styles/Field.styles';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      {children}
      {error !== undefined && <FieldError fieldLabel={label} message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
