import type { Species, UpdatePlantInput } from '@plotling/contract';
import { useController, type Control } from 'react-hook-form';
import { KindRow } from './KindRow';

interface KindFieldProps {
  control: Control<UpdatePlantInput>;
  species: Species | undefined;
}

/** The optional kind question of a plant form. An answer sets the form's `speciesName`. */
export function KindField({ control, species }: KindFieldProps) {
  const { field } = useController({ control, name: 'speciesName' });
  if (!species) return null;

  return (
    <KindRow
      species={species}
      value={field.value ?? species.speciesName}
      onChange={field.onChange}
    />
  );
}
