import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useContentStyle } from '@/components/ui/screenContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';
import { formatRemainingTime, listVideosInProgress } from '@/utils/videos';
import { PlayMark, VideoCover } from './VideoCover';

const MAX_VIDEO_COUNT = 10;

interface ContinueWatchingProps {
  videos: Schemas['Video'][];
  onOpen(id: string): void;
}

export function ContinueWatching({ videos, onOpen }: ContinueWatchingProps) {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentStyle();
  const startedVideos = listVideosInProgress(videos).slice(0, MAX_VIDEO_COUNT);
  if (startedVideos.length === 0) return null;

  const hasSeveral = startedVideos.length > 1;
  const cards = startedVideos.map((video) => {
    const time = formatRemainingTime(video);
    return (
      <Card
        key={video.id}
        accessibilityLabel={`${t('learning.videos.continueWatching')}: ${video.title}`}
        style={[styles.card, hasSeveral && styles.narrowCard]}
        onPress={() => onOpen(video.id)}
      >
        <VideoCover video={video} style={styles.cover}>
          <PlayMark size={44} />
        </VideoCover>
        <Column gap={2} style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {video.title}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(video.category, t('learning.videos.timeLeft', { time }))}
          </Text>
        </Column>
      </Card>
    );
  });

  return (
    <Section title={t('learning.videos.continueWatching')}>
      {hasSeveral ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          // Reaches into the gutters, so that cards scroll out at the pane's edge.
          style={{ marginHorizontal: -paddingHorizontal }}
          contentContainerStyle={[styles.carousel, { paddingHorizontal }]}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: 12 },
  card: { gap: 0, padding: 0, maxWidth: 400 },
  narrowCard: { width: 240 },
  cover: { borderRadius: 0 },
  text: { padding: 12 },
});
