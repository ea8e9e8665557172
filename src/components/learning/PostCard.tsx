import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Avatar } from '@/components/ui/Avatar';
import { PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { getPostRecordKey } from '@/hooks/learning/usePosts';
import type { Schemas } from '@/services/api/types';
import { formatTimeAgo, joinDetails } from '@/utils/format';

type Post = Schemas['KnowledgePost'];

export function PostByline({ post, avatarSize }: { post: Post; avatarSize: number }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const isPending = useIsPending(getPostRecordKey(post.id));
  return (
    <Row gap={10}>
      <Avatar name={post.authorName} size={avatarSize} />
      <Column gap={0} fill>
        <Text variant="caption" numberOfLines={1}>
          {post.authorName}
        </Text>
        <Text variant="caption" color="secondary">
          {joinDetails(
            post.storeName ?? t('learning.posts.companyWide'),
            formatTimeAgo(post.createdAt, timeZone),
            post.editedAt && t('learning.posts.edited'),
          )}
        </Text>
      </Column>
      {isPending && <PendingBadge />}
    </Row>
  );
}

interface PostCardProps {
  post: Post;
  isSelected?: boolean;
  onPress(): void;
}

export function PostCard({ post, isSelected, onPress }: PostCardProps) {
  const [coverPath] = post.photoPaths;
  return (
    <Card isSelected={isSelected} style={styles.card} onPress={onPress}>
      <Row gap={12} align="flex-start">
        <Column gap={4} fill>
          <Text variant="cardTitle" numberOfLines={3}>
            {post.title}
          </Text>
          <Text color="secondary" numberOfLines={2}>
            {post.body.slice(0, 240).replace(/\s+/g, ' ')}
          </Text>
        </Column>
        {coverPath && <Photo path={coverPath} style={styles.cover} />}
      </Row>
      <PostByline post={post} avatarSize={32} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  cover: { width: 72, height: 72 },
});
