import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Selection } from '@/navigation/ListDetail';
import type { LearnView } from '@/navigation/routes/learning';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import { PostList } from './PostList';
import { POST_PREFIX, scopeSelection, VIDEO_PREFIX } from './selection';
import { VideoList } from './VideoList';

const views: LearnView[] = ['videos', 'posts'];

export function LearnList(selection: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();
  const [search, setSearch] = useState('');
  const postSelection = scopeSelection(selection, POST_PREFIX);
  const [initialView] = useState<LearnView>(postSelection.selectedId ? 'posts' : 'videos');
  const view = useRouteParams<'Learn'>()?.view ?? initialView;

  const addVideo = role === 'admin' ? () => navigation.navigate('NewVideo') : undefined;
  const addPost = role === 'staff' ? undefined : () => navigation.navigate('NewPost');
  const onAdd = view === 'videos' ? addVideo : addPost;

  return (
    <Screen
      title={t('learning.tab')}
      scrolls={false}
      actions={
        onAdd && (
          <IconButton
            icon="plus"
            variant="primary"
            label={t(`learning.${view}.add`)}
            onPress={onAdd}
          />
        )
      }
      toolbar={
        <>
          <SegmentedControl
            label={t('learning.viewsLabel')}
            options={views.map((value) => ({ value, label: t(`learning.views.${value}`) }))}
            value={view}
            onChange={(value) => navigation.setParams({ view: value })}
          />
          <SearchField label={t(`learning.${view}.search`)} value={search} onChange={setSearch} />
        </>
      }
    >
      {view === 'videos' ? (
        <VideoList
          {...scopeSelection(selection, VIDEO_PREFIX)}
          search={search.trim()}
          onAdd={onAdd}
        />
      ) : (
        <PostList {...postSelection} search={search.trim()} onAdd={onAdd} />
      )}
    </Screen>
  );
}
