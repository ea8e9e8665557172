import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/media/Photo';
import { Button } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { pickDecorativeTone } from '@/theme/colors';
import { formatTimeAgo, joinDetails } from '@/utils/format';

const COVER_SIZE = 52;
const coverStyle = { width: COVER_SIZE, height: COVER_SIZE, borderRadius: 10 };

export function NewPosts({ posts }: { posts: Schemas['HomePost'][] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentUser();
  return (
    <Section
      title={t('home.posts.title')}
      trailing={
        <Button
          variant="link"
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('Learn', { view: 'posts' })}
        />
      }
    >
      {posts.map(({ id, title, storeName, photoPath, createdAt }) => (
        <ItemCard
          key={id}
          title={title}
          description={joinDetails(
            storeName ?? t('home.posts.companyWide'),
            formatTimeAgo(createdAt, timeZone),
          )}
          leading={
            photoPath ? (
              <Photo path={photoPath} style={coverStyle} />
            ) : (
              <IconTile name="book-open" tone={pickDecorativeTone(title)} size={COVER_SIZE} />
            )
          }
          onPress={() => navigation.navigate('Learn', { selectedId: `post_${id}` })}
        />
      ))}
    </Section>
  );
}
