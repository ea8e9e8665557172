import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { getVideoRecordKey } from '@/hooks/learning/useVideos';
import type { Schemas } from '@/services/api/types';
import { formatRemainingTime, isInProgress } from '@/utils/videos';
import { VideoCover } from './VideoCover';

export function VideoStatusBadge({ video }: { video: Schemas['Video'] }) {
  const { t } = useTranslation();
  const isPending = useIsPending(getVideoRecordKey(video.id));
  if (isPending) return <PendingBadge />;
  if (video.progress.completed) {
    return <Badge label={t('learning.videos.completed')} tone="success" icon="check" />;
  }
  if (!isInProgress(video)) return <Badge label={t('learning.videos.notStarted')} />;
  const time = formatRemainingTime(video);
  return <Badge label={t('learning.videos.timeLeft', { time })} tone="info" />;
}

interface VideoCardProps {
  video: Schemas['Video'];
  isSelected?: boolean;
  onPress(): void;
}

export function VideoCard({ video, isSelected, onPress }: VideoCardProps) {
  return (
    <Card isSelected={isSelected} style={styles.card} onPress={onPress}>
      <Column gap={6} fill>
        <Text variant="label" numberOfLines={3}>
          {video.title}
        </Text>
        <VideoStatusBadge video={video} />
      </Column>
      <VideoCover video={video} style={styles.cover} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that screen readers start with the title and the cover still leads.
  card: { flexDirection: 'row-reverse', alignItems: 'center', padding: 8 },
  cover: { width: '42%', maxWidth: 148 },
});
