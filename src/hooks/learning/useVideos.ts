import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { ErrorTargetForm } from '@/forms/showFormError';
import type { VideoFormValues } from '@/forms/videoForm';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { RequestInput, Schemas } from '@/services/api/types';
import { applyPendingEdits } from '@/utils/pendingEdits';

type Video = Schemas['Video'];
type VideoForm = ErrorTargetForm<VideoFormValues>;

export const getVideoRecordKey = (id: string) => `video:${id}`;
export const getVideoDraftKey = (id = 'new') => `video:${id}`;

/**
 * The whole library, with the queued edits applied. Each screen that opens refetches it, to resume where another
 * device stopped.
 */
export function useVideos() {
  const query = useApiQuery('GET /videos', {}, { staleTime: 0 });
  const edits = usePendingWrites('PATCH /videos/{id}');
  const videos = query.data?.items.map((video) => applyPendingEdits(video, edits)) ?? [];
  return { query, videos };
}

/** The queued publications that `videos` does not hold yet. */
export function usePendingVideos(videos: Video[]) {
  return usePendingWrites('POST /videos')
    .map(({ input }) => input.body)
    .filter(({ id }) => !videos.some((video) => video.id === id));
}

export function useVideoViewers(
  id: string,
  query: RequestInput<'GET /videos/{id}/viewers'>['query'],
) {
  return useApiPages(
    'GET /videos/{id}/viewers',
    { path: { id }, query },
    { keepsPreviousData: true },
  );
}

export function useVideoWrites() {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();

  return {
    isSending,
    createVideo({ fileName, ...values }: VideoFormValues, form: VideoForm) {
      const id = randomUUID();
      return send(
        'POST /videos',
        { body: { id, ...values } },
        {
          recordKey: getVideoRecordKey(id),
          label: t('learning.writeLabels.publish', { title: values.title }),
          successMessage: t('learning.videos.published'),
          photoPaths: values.coverPath ? [values.coverPath] : [],
          draftKey: getVideoDraftKey(),
          form,
        },
      );
    },
    updateVideo: (
      id: string,
      { fileName, storagePath, ...body }: VideoFormValues,
      form: VideoForm,
    ) =>
      send(
        'PATCH /videos/{id}',
        { path: { id }, body },
        {
          recordKey: getVideoRecordKey(id),
          label: t('learning.writeLabels.save', { title: body.title }),
          successMessage: t('common.saved'),
          photoPaths: body.coverPath ? [body.coverPath] : [],
          draftKey: getVideoDraftKey(id),
          form,
        },
      ),
    deleteVideo: ({ id, title }: Video) =>
      send(
        'DELETE /videos/{id}',
        { path: { id } },
        {
          recordKey: getVideoRecordKey(id),
          label: t('learning.writeLabels.delete', { title }),
          successMessage: t('learning.videos.deleted'),
          draftKey: getVideoDraftKey(id),
        },
      ),
  };
}
