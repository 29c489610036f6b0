import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ fieldLabel, message }: { fieldLabel: string; message: string }) {
  useAnnouncement(`${fieldLabel}, ${message}`);

  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
