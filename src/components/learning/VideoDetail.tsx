import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useVideoViewers, useVideoWrites } from '@/hooks/learning/useVideos';
import type { DetailProps } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatInstantDate } from '@/utils/format';
import { listNextVideos } from '@/utils/videos';
import { CompletionCard } from './CompletionCard';
import { RecordActions } from './RecordActions';
import { VideoCard, VideoStatusBadge } from './VideoCard';
import { VideoPlayer } from './VideoPlayer';
import { VideoQueryScreen } from './VideoQueryScreen';

const NEXT_VIDEO_COUNT = 2;
const PLAYER_MAX_WIDTH = 680;

function TeamCompletion({ videoId }: { videoId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { firstPage } = useVideoViewers(videoId, { completed: 'false' });
  return (
    <CompletionCard
      title={t('learning.viewers.title')}
      counts={firstPage}
      onPress={() => navigation.navigate('VideoViewers', { videoId })}
    />
  );
}

export function VideoDetail({ id, onSelect, onClose }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentUser();
  const { deleteVideo } = useVideoWrites();

  async function deleteAndClose(video: Schemas['Video']) {
    if ((await deleteVideo(video)).status !== 'refused') onClose();
  }

  return (
    <VideoQueryScreen id={id}>
      {(video, library) => {
        const nextVideos = listNextVideos(library, video).slice(0, NEXT_VIDEO_COUNT);
        return (
          <Screen
            title={video.category}
            maxWidth={PLAYER_MAX_WIDTH}
            actions={
              <RecordActions
                kind="videos"
                record={video}
                onEdit={() => navigation.navigate('EditVideo', { videoId: id })}
                onDelete={() => deleteAndClose(video)}
              />
            }
          >
            <VideoPlayer video={video} />
            <Column gap={8}>
              <Text role="heading" variant="heading">
                {video.title}
              </Text>
              <Row wrap>
                <VideoStatusBadge video={video} />
                <Text variant="caption" color="secondary">
                  {t('learning.videos.added', {
                    date: formatInstantDate(video.createdAt, timeZone),
                  })}
                </Text>
              </Row>
              {video.description !== '' && (
                <Text variant="reading" color="secondary" selectable>
                  {video.description}
                </Text>
              )}
            </Column>
            {video.allowedActions.includes('viewCompletions') && <TeamCompletion videoId={id} />}
            {nextVideos.length > 0 && (
              <Section title={t('learning.videos.upNext')}>
                {nextVideos.map((next) => (
                  <VideoCard key={next.id} video={next} onPress={() => onSelect(next.id)} />
                ))}
              </Section>
            )}
          </Screen>
        );
      }}
    </VideoQueryScreen>
  );
}
