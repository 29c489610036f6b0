import { useTranslation } from 'react-i18next';
import { SwitchRow } from '..';

export function KeepFollowersSwitch(props: { value: boolean; onChange(value: boolean): void }) {
  const { t } = useTranslation('community');
  return (
    <SwitchRow
      {...props}
      label={t('audience.keepFollowers')}
      hint={t('audience.keepFollowersHint')}
    />
  );
}
