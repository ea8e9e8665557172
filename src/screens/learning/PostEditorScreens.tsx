import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostForm } from '@/components/learning/PostForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCurrentUser } from '@/contexts/SessionContext';
import {
  getNewPostDraftKey,
  getPostEditDraftKey,
  usePost,
  usePostWrites,
} from '@/hooks/learning/usePosts';
import { useRouteParams } from '@/navigation/types';

export function NewPostScreen() {
  const { t } = useTranslation();
  const { storeId } = useCurrentUser();
  const { createPost, isSending } = usePostWrites();
  const [generatedId] = useState(randomUUID);
  const id = useRouteParams<'NewPost'>()?.draftId ?? generatedId;
  return (
    <PostForm
      key={id}
      title={t('learning.posts.new')}
      submitLabel={t('learning.publish')}
      draftKey={getNewPostDraftKey(id)}
      defaultValues={{ title: '', body: '', photoPaths: [], storeId }}
      isSending={isSending}
      onSubmit={(values, form) => createPost(id, values, form)}
    />
  );
}

export function EditPostScreen() {
  const { t } = useTranslation();
  const { postId } = useRouteParams<'EditPost'>();
  const { updatePost, isSending } = usePostWrites();
  return (
    <QueryScreen title={t('learning.posts.edit')} query={usePost(postId)}>
      {({ title, body, photoPaths, storeId }) => (
        <PostForm
          key={postId}
          title={t('learning.posts.edit')}
          submitLabel={t('common.save')}
          draftKey={getPostEditDraftKey(postId)}
          defaultValues={{ title, body, photoPaths, storeId }}
          isSending={isSending}
          onSubmit={(values, form) => updatePost(postId, values, form)}
        />
      )}
    </QueryScreen>
  );
}
