import type { UpdatePlantInput } from '@plotling/contract';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextField } from '..';
import { usePlants } from '../../hooks/queries/plants';
import { listZones } from '../../utils/plant-filter';

/** A zone to type, with the garden's existing zones to pick from. */
export function ZoneField({ control }: { control: Control<UpdatePlantInput> }) {
  const { t } = useTranslation('plants');
  const zoneOptions = listZones(usePlants().data ?? []).map((zone) => ({
    value: zone,
    label: zone,
  }));

  return (
    <>
      <TextField
        control={control}
        name="zone"
        label={t('form.zone')}
        placeholder={t('form.zonePlaceholder')}
        enterKeyHint="done"
      />
      {zoneOptions.length > 0 && (
        <Controller
          control={control}
          name="zone"
          render={({ field: { value, onChange } }) => (
            <ChipGroup label={t('zones')} options={zoneOptions} value={value} onChange={onChange} />
          )}
        />
      )}
    </>
  );
}
