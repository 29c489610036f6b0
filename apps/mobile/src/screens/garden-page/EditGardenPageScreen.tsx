import { updateGardenSchema, type Audience, type Garden } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPage, TextField } from '../../components';
import { useUpdateGardenPage } from '../../hooks/queries/garden-pages';
import { useOwnGarden } from '../../hooks/queries/gardens';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { pickDirtyValues } from '../../utils/forms';
import { FormPage } from '../../components/community/FormPage';
import { PhotoField } from '../../components/community/PhotoField';
import { useOptionalPhoto } from '../../hooks/community/useOptionalPhoto';
import { AudienceField } from '../../components/posts/AudienceField';
import { AudienceNotice } from '../../components/posts/AudienceNotice';

export function EditGardenPageScreen() {
  const { t } = useTranslation('gardenPage');
  const gardenQuery = useOwnGarden();

  return (
    <QueryPage title={t('edit.title')} query={gardenQuery}>
      {(garden) => <GardenPageEditor garden={garden} />}
    </QueryPage>
  );
}

function GardenPageEditor({ garden }: { garden: Garden }) {
  const { t } = useTranslation(['gardenPage', 'garden', 'common']);
  const updatePage = useUpdateGardenPage(garden.id);
  const { photos, setPhotos, isPhotoChanged } = useOptionalPhoto(garden.cover);
  const [audience, setAudience] = useState<Audience>();
  const { control, formState, handleSubmit } = useSchemaForm(updateGardenSchema, {
    name: garden.name,
    description: garden.description,
  });
  const { isDirty, dirtyFields } = formState;
  const guard = useDiscardGuard(isDirty || isPhotoChanged || audience !== undefined);

  const submitForm = handleSubmit((values) =>
    updatePage.mutate(
      {
        ...pickDirtyValues(values, dirtyFields),
        ...audience,
        coverPhotos: isPhotoChanged ? photos : undefined,
      },
      { onSuccess: guard.leaveScreen },
    ),
  );

  return (
    <FormPage
      title={t('edit.title')}
      submitLabel={t('common:actions.save')}
      isSubmitting={updatePage.isPending}
      guard={guard}
      notice={<AudienceNotice garden={garden} audience={audience} />}
      onSubmit={submitForm}
    >
      <PhotoField label={t('edit.cover')} photos={photos} maxCount={1} onChange={setPhotos} />
      <TextField control={control} name="name" label={t('garden:name')} />
      <TextField multiline control={control} name="description" label={t('edit.description')} />
      <AudienceField garden={garden} value={audience} onChange={setAudience} />
    </FormPage>
  );
}
