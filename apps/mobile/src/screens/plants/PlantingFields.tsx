import {
  EXPOSURES,
  isPermanent,
  POT_SIZES,
  type Exposure,
  type Species,
  type UpdatePlantInput,
} from '@plotling/contract';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Segments } from '../../components';
import type { SelectionProps } from '../../components/option';

interface PlantingFieldsProps {
  control: Control<UpdatePlantInput>;
  /** Undefined for free text. */
  species: Species | undefined;
}

/** A planting date answers the question, and it changes nothing for a houseplant or an annual. */
export function isAgeAsked(
  { exposure, plantedOn }: Pick<UpdatePlantInput, 'exposure' | 'plantedOn'>,
  species: Species | undefined,
): boolean {
  return exposure !== 'indoor' && !plantedOn && isPermanent(species);
}

/** Where the plant grows, in what, and for how long. */
export function PlantingFields({ control, species }: PlantingFieldsProps) {
  const { t } = useTranslation(['soil', 'plants']);
  const { field: exposure } = useController({ control, name: 'exposure' });
  const { field: isInGround } = useController({ control, name: 'isInGround' });
  const { field: potSize } = useController({ control, name: 'potSize' });
  const { field: isEstablished } = useController({ control, name: 'isEstablished' });
  const plantedOn = useWatch({ control, name: 'plantedOn' });
  const isIndoors = exposure.value === 'indoor';

  // A pot that moves outdoors is still a pot, so a change never selects the ground.
  function changeExposure(value: Exposure) {
    exposure.onChange(value);
    if (value !== 'open') isInGround.onChange(false);
  }

  return (
    <>
      <SegmentsField
        label={t('plants:form.exposure')}
        hint={exposure.value && t(`plants:exposures.${exposure.value}.hint`)}
        options={EXPOSURES.map((value) => ({ value, label: t(`plants:exposures.${value}.label`) }))}
        value={exposure.value}
        onChange={changeExposure}
      />
      {!isIndoors && (
        <SegmentsField
          label={t('planting.label')}
          options={[
            { value: true, label: t('planting.ground') },
            { value: false, label: t('planting.pot') },
          ]}
          value={isInGround.value}
          onChange={isInGround.onChange}
        />
      )}
      {(isIndoors || !isInGround.value) && (
        <SegmentsField
          label={t('pot.label')}
          hint={t('pot.hint')}
          options={POT_SIZES.map((value) => ({ value, label: t(`pot.${value}`) }))}
          value={potSize.value}
          onChange={potSize.onChange}
        />
      )}
      {isAgeAsked({ exposure: exposure.value, plantedOn }, species) && (
        <SegmentsField
          label={t('age.label')}
          options={[
            { value: false, label: t('age.new') },
            { value: true, label: t('age.established') },
          ]}
          value={isEstablished.value}
          onChange={isEstablished.onChange}
        />
      )}
    </>
  );
}

function SegmentsField<Value>({ hint, ...selection }: SelectionProps<Value> & { hint?: string }) {
  return (
    <Field label={selection.label} hint={hint}>
      <Segments {...selection} />
    </Field>
  );
}
