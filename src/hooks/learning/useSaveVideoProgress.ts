import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/hooks/api/useWrite';
import type { ResponseBody, Schemas } from '@/services/api/types';
import type { PlaybackPosition } from '@/services/media/trackPlayback';
import { getVideoRecordKey } from './useVideos';

type Video = Schemas['Video'];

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
