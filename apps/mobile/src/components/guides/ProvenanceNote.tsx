import { useTranslation } from 'react-i18next';
import { AppText } from '..';

export function ProvenanceNote() {
  const { t } = useTranslation('guides');

  return (
    <AppText variant="caption" color="secondary" isCentered>
      {t('provenance')}
    </AppText>
  );
}
