import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '..';
import { useUserPreferences } from '../../hooks/useUserPreferences';

export function PhotoTrainingSwitch({ user, isFirst }: { user: User; isFirst?: boolean }) {
  const { t } = useTranslation('scan');
  const { preferences, savePreferences } = useUserPreferences(user);

  return (
    <SwitchRow
      isFirst={isFirst}
      label={t('training.label')}
      hint={t('training.hint')}
      value={preferences.allowsPhotoTraining}
      onChange={(allowsPhotoTraining) => savePreferences({ allowsPhotoTraining })}
    />
  );
}
