import type { Post } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/community/FormPage';
import { useUpdatePost } from '../../hooks/queries/posts';
import { PostFields } from './PostFields';
import { usePostForm } from './usePostForm';

export function EditPostScreen({ route }: StaticScreenProps<{ post: Post }>) {
  const { t } = useTranslation(['moderation', 'common']);
  const { post } = route.params;
  const updatePost = useUpdatePost(post.id);
  const form = usePostForm(post.kind, post);

  return (
    <FormPage
      title={t('menu.edit')}
      submitLabel={t('common:actions.save')}
      isSubmitting={updatePost.isPending}
      guard={form.guard}
      onSubmit={form.createSubmitHandler((content) =>
        updatePost.mutate(content, { onSuccess: form.guard.leaveScreen }),
      )}
    >
      <PostFields form={form} />
    </FormPage>
  );
}
