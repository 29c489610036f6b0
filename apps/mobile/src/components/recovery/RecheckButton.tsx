import type { Diagnosis } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function RecheckButton({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation('recovery');
  const navigation = useAppNavigation();

  return (
    <Button
      icon="camera"
      label={t('recheck.action')}
      onPress={() => navigation.navigate('Recheck', { diagnosis })}
    />
  );
}
