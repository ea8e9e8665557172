import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDraft } from '@/hooks/api/useDraft';
import { getPostEditDraftKey, usePost, usePostWrites } from '@/hooks/learning/usePosts';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { PostByline } from './PostCard';
import { RecordActions } from './RecordActions';

const READING_WIDTH = 640;

export function PostReader({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('learning.views.posts')} query={usePost(id)}>
      {(post) => <PostArticle post={post} onClose={onClose} />}
    </QueryScreen>
  );
}

function PostArticle({ post, onClose }: { post: Schemas['KnowledgePost']; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deletePost } = usePostWrites();
  const hasUnsavedEdits = useDraft(getPostEditDraftKey(post.id)) !== undefined;
  const [viewedIndex, setViewedIndex] = useState<number>();
  const [coverPath, ...otherPaths] = post.photoPaths;
  const openEditor = () => navigation.navigate('EditPost', { postId: post.id });

  async function deleteAndClose() {
    if ((await deletePost(post)).status !== 'refused') onClose();
  }

  return (
    <Screen
      title={t('learning.views.posts')}
      maxWidth={READING_WIDTH}
      actions={
        <RecordActions kind="posts" record={post} onEdit={openEditor} onDelete={deleteAndClose} />
      }
    >
      {hasUnsavedEdits && (
        <Banner tone="warning" icon="edit-3" message={t('learning.posts.unsavedEdits')}>
          <Button
            isCompact
            variant="secondary"
            label={t('learning.posts.continueWriting')}
            onPress={openEditor}
          />
        </Banner>
      )}
      {coverPath && (
        <Touchable
          aria-label={t('media.viewPhoto', { position: 1 })}
          onPress={() => setViewedIndex(0)}
        >
          <Photo path={coverPath} size="full" style={styles.cover} />
        </Touchable>
      )}
      <Text role="heading" variant="title" selectable>
        {post.title}
      </Text>
      <PostByline post={post} avatarSize={40} />
      <Text variant="reading" selectable style={styles.body}>
        {post.body}
      </Text>
      <Row wrap gap={0} justify="space-between" style={styles.grid}>
        {otherPaths.map((path, index) => (
          <Touchable
            key={path}
            aria-label={t('media.viewPhoto', { position: index + 2 })}
            style={styles.cell}
            onPress={() => setViewedIndex(index + 1)}
          >
            <Photo path={path} style={styles.photo} />
          </Touchable>
        ))}
      </Row>
      {viewedIndex !== undefined && (
        <PhotoViewer
          paths={post.photoPaths}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: radius.group },
  body: { flexShrink: 0, fontVariant: [] },
  grid: { rowGap: 10 },
  cell: { width: '48.5%' },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.card },
});
