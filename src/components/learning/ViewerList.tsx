import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useVideoViewers } from '@/hooks/learning/useVideos';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import type { Schemas } from '@/services/api/types';
import { formatInstantDate } from '@/utils/format';
import { ChoiceChips } from './ChoiceChips';
import { CompletionCard } from './CompletionCard';

function ViewerBadge({
  viewer,
  durationSec,
}: {
  viewer: Schemas['VideoViewer'];
  durationSec: number;
}) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  if (viewer.completedAt) {
    return (
      <Badge tone="success" icon="check" label={formatInstantDate(viewer.completedAt, timeZone)} />
    );
  }
  if (viewer.positionSec === 0) return <Badge label={t('learning.videos.notStarted')} />;
  const percent = Math.floor((100 * viewer.positionSec) / durationSec);
  return <Badge tone="info" label={t('learning.videos.watchedPercent', { percent })} />;
}

export function ViewerList({ video }: { video: Schemas['Video'] }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [showsCompleted, setShowsCompleted] = useState(false);
  const [storeId, setStoreId] = useState<string>();
  const storeOptions = buildUnitOptions(useOrganization().data?.stores);
  const { query, items, firstPage } = useVideoViewers(video.id, {
    completed: `${showsCompleted}`,
    storeId,
  });
  const isAdmin = user.role === 'admin';
  const scopeName = isAdmin
    ? storeOptions.find(({ value }) => value === storeId)?.label
    : user.storeName;
  const emptyKey = showsCompleted ? 'noneCompleted' : 'allCompleted';

  return (
    <Screen title={t('learning.viewers.title')} subtitle={video.title} scrolls={false}>
      <QueryList
        query={query}
        items={items}
        getKey={(viewer) => viewer.userId}
        header={
          <>
            {isAdmin && storeOptions.length > 1 && (
              <ChoiceChips
                label={t('common.store')}
                options={storeOptions}
                value={storeId}
                onChange={setStoreId}
              />
            )}
            <CompletionCard title={scopeName ?? user.companyName} counts={firstPage} />
            <SegmentedControl
              label={t('learning.viewers.filterLabel')}
              options={[
                { value: false, label: t('learning.viewers.notYet') },
                { value: true, label: t('learning.videos.completed') },
              ]}
              value={showsCompleted}
              onChange={setShowsCompleted}
            />
          </>
        }
        empty={{
          icon: showsCompleted ? 'users' : 'award',
          tone: showsCompleted ? 'info' : 'success',
          title: t(`learning.viewers.${emptyKey}Title`),
          message: t(`learning.viewers.${emptyKey}Message`),
        }}
        renderItem={(viewer) => (
          <ItemCard
            title={viewer.displayName}
            description={(isAdmin && viewer.storeName) || undefined}
            leading={<Avatar name={viewer.displayName} />}
            trailing={<ViewerBadge viewer={viewer} durationSec={video.durationSec} />}
          />
        )}
      />
    </Screen>
  );
}
