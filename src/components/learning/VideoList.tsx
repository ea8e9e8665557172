import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeader } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePendingVideos, useVideos } from '@/hooks/learning/useVideos';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { listCategories, searchVideos } from '@/utils/videos';
import { ChoiceChips } from './ChoiceChips';
import { ContinueWatching } from './ContinueWatching';
import { VideoCard } from './VideoCard';

type Video = Schemas['Video'];
type ListEntry = Video | { heading: string; videos: Video[] };

function groupByCategory(videos: Video[]): ListEntry[] {
  return listCategories(videos).flatMap((heading) => {
    const members = videos.filter((video) => video.category === heading);
    return [{ heading, videos: members }, ...members];
  });
}

interface VideoListProps extends Selection {
  search: string;
  /** Undefined for people who cannot upload. */
  onAdd?(): void;
}

export function VideoList({ search, selectedId, onSelect, onAdd }: VideoListProps) {
  const { t } = useTranslation();
  const { query, videos } = useVideos();
  const pendingVideos = usePendingVideos(videos);
  const categories = listCategories(videos);
  const [chosenCategory, setChosenCategory] = useState<string>();
  // The chosen category disappears with its last video.
  const category = categories.find((name) => name === chosenCategory);
  const isFiltered = search !== '' || category !== undefined;
  const shownVideos = searchVideos(videos, search).filter(
    (video) => !category || video.category === category,
  );

  function renderEntry(entry: ListEntry) {
    if (!('heading' in entry)) {
      const isSelected = entry.id === selectedId;
      return <VideoCard video={entry} isSelected={isSelected} onPress={() => onSelect(entry.id)} />;
    }
    const completedCount = entry.videos.filter((video) => video.progress.completed).length;
    return (
      <SectionHeader
        title={entry.heading}
        trailing={
          <Text variant="caption" color="secondary">
            {t('learning.videos.completedOf', { completedCount, totalCount: entry.videos.length })}
          </Text>
        }
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={groupByCategory(shownVideos)}
      getKey={(entry) => ('heading' in entry ? `category:${entry.heading}` : entry.id)}
      getItemType={(entry) => ('heading' in entry ? 'heading' : 'video')}
      renderItem={renderEntry}
      header={
        <>
          {categories.length > 1 && (
            <ChoiceChips
              label={t('learning.videos.category')}
              options={categories.map((name) => ({ value: name, label: name }))}
              value={category}
              onChange={setChosenCategory}
            />
          )}
          {pendingVideos.map((video) => (
            <ItemCard
              key={video.id}
              title={video.title}
              description={video.category}
              leading={<IconTile name="film" />}
              trailing={<PendingBadge />}
            />
          ))}
          {!isFiltered && <ContinueWatching videos={videos} onOpen={onSelect} />}
        </>
      }
      empty={
        videos.length > 0
          ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') }
          : {
              icon: 'play-circle',
              title: t('learning.videos.emptyTitle'),
              message: t(
                onAdd ? 'learning.videos.emptyAdminMessage' : 'learning.videos.emptyMessage',
              ),
              action: onAdd && { label: t('learning.videos.add'), icon: 'upload', onPress: onAdd },
            }
      }
    />
  );
}
