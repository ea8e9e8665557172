import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import type { PostFormValues } from '@/forms/postForm';
import type { ErrorTargetForm } from '@/forms/showFormError';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import { findUnitName, useOrganization } from '@/hooks/organization/useOrganization';
import type { Schemas } from '@/services/api/types';
import { applyPendingEdits } from '@/utils/pendingEdits';
import { getSearchOptions } from '@/utils/searchOptions';

type Post = Schemas['KnowledgePost'];
type PostForm = ErrorTargetForm<PostFormValues>;

const NEW_DRAFT_PREFIX = 'newPost:';

export const getPostRecordKey = (id: string) => `post:${id}`;
export const getNewPostDraftKey = (id: string) => NEW_DRAFT_PREFIX + id;
export const getPostEditDraftKey = (id: string) => `postEdit:${id}`;

/** The posts that are queued for publication, newest first, and a function that applies a post's queued edits. */
function usePendingPosts() {
  const user = useCurrentUser();
  const stores = useOrganization().data?.stores;
  const creations = usePendingWrites('POST /knowledge-posts');
  const edits = usePendingWrites('PATCH /knowledge-posts/{id}');

  const pendingPosts = creations.map(({ id, createdAt, input: { body } }): Post => ({
    id,
    photoPaths: [],
    storeId: null,
    ...body,
    storeName: findUnitName(stores, body.storeId) ?? null,
    authorId: user.id,
    authorName: user.displayName,
    createdAt,
    editedAt: null,
    allowedActions: ['edit', 'delete'],
  }));

  function applyEdits(post: Post): Post {
    const edited = applyPendingEdits(post, edits);
    if (edited.storeId === post.storeId) return edited;
    return { ...edited, storeName: findUnitName(stores, edited.storeId) ?? null };
  }

  return { pendingPosts: pendingPosts.reverse(), applyEdits };
}

export function usePosts(filter: { search: string; storeId: string | undefined }) {
  const { query, items = [] } = useApiPages(
    'GET /knowledge-posts',
    { query: filter },
    getSearchOptions(filter.search),
  );
  const { pendingPosts, applyEdits } = usePendingPosts();
  const isFiltered = filter.search !== '' || filter.storeId !== undefined;
  const unsentPosts = isFiltered
    ? []
    : pendingPosts.filter(({ id }) => !items.some((post) => post.id === id));
  return { query, isFiltered, posts: [...unsentPosts, ...items].map(applyEdits) };
}

export function usePost(id: string) {
  const { pendingPosts, applyEdits } = usePendingPosts();
  const pendingPost = pendingPosts.find((post) => post.id === id);
  const { data, error, isPaused, refetch } = useApiQuery(
    'GET /knowledge-posts/{id}',
    { path: { id } },
    { enabled: !pendingPost, staleTime: 0 },
  );
  const post = pendingPost ?? data;
  return { data: post && applyEdits(post), error, isPaused, refetch };
}

/** The unpublished posts on this device that hold any text or photo. */
export function usePostDrafts() {
  return Object.entries(useStore(useSession().drafts.state))
    .filter(([key]) => key.startsWith(NEW_DRAFT_PREFIX))
    .map(([key, values]) => ({
      id: key.slice(NEW_DRAFT_PREFIX.length),
      ...(values as PostFormValues),
    }))
    .filter(({ title, body, photoPaths }) => title || body || photoPaths.length > 0);
}

export function usePostWrites() {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();

  return {
    isSending,
    createPost: (id: string, values: PostFormValues, form: PostForm) =>
      send(
        'POST /knowledge-posts',
        { body: { id, ...values } },
        {
          recordKey: getPostRecordKey(id),
          label: t('learning.writeLabels.publish', { title: values.title }),
          successMessage: t('learning.posts.published'),
          photoPaths: values.photoPaths,
          draftKey: getNewPostDraftKey(id),
          form,
        },
      ),
    updatePost: (id: string, body: PostFormValues, form: PostForm) =>
      send(
        'PATCH /knowledge-posts/{id}',
        { path: { id }, body },
        {
          recordKey: getPostRecordKey(id),
          label: t('learning.writeLabels.save', { title: body.title }),
          successMessage: t('common.saved'),
          photoPaths: body.photoPaths,
          draftKey: getPostEditDraftKey(id),
          form,
        },
      ),
    deletePost: ({ id, title }: Post) =>
      send(
        'DELETE /knowledge-posts/{id}',
        { path: { id } },
        {
          recordKey: getPostRecordKey(id),
          label: t('learning.writeLabels.delete', { title }),
          successMessage: t('learning.posts.deleted'),
          draftKey: getPostEditDraftKey(id),
        },
      ),
  };
}
