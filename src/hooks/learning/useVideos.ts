import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { ErrorTargetForm } from '@/forms/showFormError';
import type { VideoFormValues } from '@/forms/videoForm';
import { useApiPages, useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { RequestInput, ResponseBody, Schemas } from '@/services/api/types';
import type { PlaybackPosition } from '@/services/media/trackPlayback';

type Video = Schemas['Video'];
type VideoForm = ErrorTargetForm<VideoFormValues>;

export const getVideoRecordKey = (id: string) => `video:${id}`;
export const getVideoDraftKey = (id = 'new') => `video:${id}`;

/** The whole library. Each screen that opens refetches it, to resume where another device stopped. */
export function useVideos() {
  return useApiQuery('GET /videos', {}, { staleTime: 0 });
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

/** Returns a function that shows the position at once and queues it for the server. */
export function useSaveVideoProgress({ id, title }: Video) {
  const { t } = useTranslation();
  const { send } = useWrite();
  const queryClient = useQueryClient();

  function updateCachedProgress(change: Partial<Schemas['VideoProgress']>) {
    const updateVideo = (video: Video) =>
      video.id === id ? { ...video, progress: { ...video.progress, ...change } } : video;
    queryClient.setQueryData<ResponseBody<'GET /videos'>>(
      ['GET /videos', {}],
      (page) => page && { ...page, items: page.items.map(updateVideo) },
    );
  }

  return async function saveProgress(position: PlaybackPosition) {
    const watchedAt = new Date().toISOString();
    updateCachedProgress({ positionSec: position.positionSec, watchedAt });
    const outcome = await send(
      'PUT /videos/{id}/progress',
      { path: { id }, body: { ...position, watchedAt } },
      {
        recordKey: getVideoRecordKey(id),
        label: t('learning.writeLabels.progress', { title }),
        isAutosave: true,
      },
    );
    if (outcome.status === 'sent') updateCachedProgress(outcome.data);
  };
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
