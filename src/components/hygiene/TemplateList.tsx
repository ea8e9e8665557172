import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/api/useDraft';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { useNoStoresState } from '@/hooks/hygiene/useNoStoresState';
import { useStoreStatuses } from '@/hooks/hygiene/useStoreStatuses';
import { getTemplateKey } from '@/hooks/hygiene/useTemplates';
import type { Selection } from '@/navigation/ListDetail';

function TemplateMarker({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const isPending = useIsPending(getTemplateKey(storeId));
  const hasDraft = useDraft(getTemplateKey(storeId)) !== undefined;
  if (hasDraft) return <Badge tone="info" label={t('hygiene.templates.unsaved')} />;
  return isPending ? <PendingBadge /> : <Icon name="chevron-right" />;
}

export function TemplateList({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const { query, statuses } = useStoreStatuses();
  const noStoresState = useNoStoresState();
  return (
    <Screen title={t('hygiene.templates.title')} scrolls={false}>
      <QueryList
        query={query}
        items={statuses}
        getKey={(status) => status.storeId}
        header={statuses.length > 0 && <Hint message={t('hygiene.templates.hint')} />}
        empty={noStoresState}
        renderItem={({ storeId, storeName, itemCount }) => (
          <ItemCard
            title={storeName}
            description={
              itemCount > 0
                ? t('hygiene.itemCount', { count: itemCount })
                : t('hygiene.stores.notSetUp')
            }
            leading={<IconTile name="check-square" tone={itemCount > 0 ? 'success' : 'neutral'} />}
            trailing={<TemplateMarker storeId={storeId} />}
            isSelected={storeId === selectedId}
            onPress={() => onSelect(storeId)}
          />
        )}
      />
    </Screen>
  );
}
