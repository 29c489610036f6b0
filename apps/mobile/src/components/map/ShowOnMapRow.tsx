import type { Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '..';

interface ShowOnMapRowProps {
  garden: Pick<Garden, 'visibility' | 'showOnMap'>;
  onChange(showOnMap: boolean): void;
}

export function ShowOnMapRow({ garden, onChange }: ShowOnMapRowProps) {
  const { t } = useTranslation('map');
  const isPublic = garden.visibility === 'public';

  return (
    <SwitchRow
      label={t('setting.label')}
      hint={t(isPublic ? 'setting.hint' : 'setting.needsPublic')}
      value={garden.showOnMap}
      // It can always be turned off, so that making the garden public again shows no pins unasked.
      isDisabled={!isPublic && !garden.showOnMap}
      onChange={onChange}
    />
  );
}
