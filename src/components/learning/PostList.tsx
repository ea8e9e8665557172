import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { useSetApiData } from '@/hooks/api/useApiQuery';
import { usePostDrafts, usePosts } from '@/hooks/learning/usePosts';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { ChoiceChips } from './ChoiceChips';
import { PostCard } from './PostCard';

interface PostListProps extends Selection {
  search: string;
  /** Undefined for people who cannot write posts. */
  onAdd?(): void;
}

export function PostList({ search, selectedId, onSelect, onAdd }: PostListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setApiData = useSetApiData();
  const [storeId, setStoreId] = useState<string>();
  const storeOptions = buildUnitOptions(useOrganization().data?.stores, storeId);
  const { query, posts, isFiltered } = usePosts({ search: useDebouncedValue(search), storeId });
  const drafts = usePostDrafts();

  function openPost(post: Schemas['KnowledgePost']) {
    // The feed holds whole posts, so the reader opens at once, also offline.
    setApiData('GET /knowledge-posts/{id}', { path: { id: post.id } }, post);
    onSelect(post.id);
  }

  return (
    <QueryList
      query={query}
      items={posts}
      getKey={(post) => post.id}
      renderItem={(post) => (
        <PostCard post={post} isSelected={post.id === selectedId} onPress={() => openPost(post)} />
      )}
      header={
        <>
          {storeOptions.length > 0 && (
            <ChoiceChips
              label={t('learning.posts.storeTag')}
              options={storeOptions}
              value={storeId}
              onChange={setStoreId}
            />
          )}
          {onAdd &&
            !isFiltered &&
            drafts.map((draft) => (
              <ItemCard
                key={draft.id}
                edge="warning"
                title={draft.title || t('learning.posts.untitled')}
                description={t('learning.posts.continueWriting')}
                leading={<IconTile name="edit-3" tone="warning" />}
                trailing={<Badge label={t('learning.posts.draft')} />}
                onPress={() => navigation.navigate('NewPost', { draftId: draft.id })}
              />
            ))}
        </>
      }
      empty={
        isFiltered
          ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') }
          : {
              icon: 'book-open',
              title: t('learning.posts.emptyTitle'),
              message: t(
                onAdd ? 'learning.posts.emptyWriterMessage' : 'learning.posts.emptyMessage',
              ),
              action: onAdd && { label: t('learning.posts.add'), icon: 'edit-3', onPress: onAdd },
            }
      }
    />
  );
}
