import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { getVisibleData, QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useVideos } from '@/hooks/learning/useVideos';
import type { Schemas } from '@/services/api/types';

interface VideoQueryScreenProps {
  id: string;
  children(video: Schemas['Video'], library: Schemas['Video'][]): ReactNode;
}

/** A `QueryScreen` for one video of the library. */
export function VideoQueryScreen({ id, children }: VideoQueryScreenProps) {
  const { t } = useTranslation();
  const { query, videos } = useVideos();
  const video = videos.find((item) => item.id === id);
  if (video && getVisibleData(query)) return children(video, videos);

  // The cached library may be older than the video.
  const isLibraryCurrent = query.isSuccess && query.fetchStatus === 'idle';
  return (
    <Screen title={t('learning.videos.video')}>
      {isLibraryCurrent ? (
        <EmptyState
          icon="slash"
          tone="neutral"
          title={t('common.states.goneTitle')}
          message={t('errors.not_found')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
