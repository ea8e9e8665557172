import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { QueryFallback } from '@/components/ui/QueryView';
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
  const query = useVideos();
  const title = t('learning.videos.video');
  return (
    <QueryScreen title={title} query={query}>
      {({ items }) => {
        const video = items.find((item) => item.id === id);
        if (video) return children(video, items);
        // The cached library may be older than the video.
        const isLibraryCurrent = query.isSuccess && query.fetchStatus === 'idle';
        return (
          <Screen title={title}>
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
      }}
    </QueryScreen>
  );
}
