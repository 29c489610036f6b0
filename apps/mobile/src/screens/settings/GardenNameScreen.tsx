import { createGardenSchema, type Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { QueryPage } from '../../components';
import { useOwnGarden, useUpdateGarden } from '../../hooks/queries/gardens';
import { NameEditor } from './NameEditor';

export function GardenNameScreen() {
  const { t } = useTranslation('garden');
  const gardenQuery = useOwnGarden();

  return (
    <QueryPage title={t('name')} query={gardenQuery}>
      {(garden) => <GardenNameEditor garden={garden} />}
    </QueryPage>
  );
}

function GardenNameEditor({ garden }: { garden: Garden }) {
  const { t } = useTranslation('garden');
  const updateGarden = useUpdateGarden(garden.id);

  return (
    <NameEditor
      label={t('name')}
      hint={t('nameHint')}
      nameSchema={createGardenSchema.shape.name}
      savedName={garden.name}
      isSaving={updateGarden.isPending}
      onSave={(name, callbacks) => updateGarden.mutate({ name }, callbacks)}
    />
  );
}
