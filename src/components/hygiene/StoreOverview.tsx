import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { FigureCard, ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useNoStoresState } from '@/hooks/hygiene/useNoStoresState';
import { countUnresolvedFlags, useStoreStatuses } from '@/hooks/hygiene/useStoreStatuses';
import type { Schemas } from '@/services/api/types';
import { dayStyles } from './dayStyles';
import type { ScreenFrame } from './screenFrame';

const stateStyles = {
  submitted: dayStyles.done,
  open: dayStyles.open,
  closed: dayStyles.closed,
  notSetUp: { tone: 'neutral', icon: 'slash' },
} as const;

function getState({ itemCount, isSubmitted, isClosed }: Schemas['HygieneStoreStatus']) {
  if (itemCount === 0) return 'notSetUp';
  if (isClosed) return 'closed';
  return isSubmitted ? 'submitted' : 'open';
}

interface StoreOverviewProps {
  frame: ScreenFrame;
  isForHistory: boolean;
  onSelectStore(storeId: string): void;
  onShowFlags(): void;
}

/** Today across the company, and an admin's way into one store. */
export function StoreOverview(props: StoreOverviewProps) {
  const { frame, isForHistory, onSelectStore, onShowFlags } = props;
  const { t } = useTranslation();
  const { query, statuses } = useStoreStatuses();
  const noStoresState = useNoStoresState();
  const flagCount = countUnresolvedFlags(statuses);

  const header = isForHistory ? (
    <Hint icon="calendar" message={t('hygiene.stores.chooseForHistory')} />
  ) : (
    <Row align="stretch">
      <FigureCard
        label={t('hygiene.stores.submittedToday')}
        value={t('hygiene.stores.fraction', {
          part: statuses.filter((status) => status.isSubmitted).length,
          total: statuses.filter((status) => !status.isClosed).length,
        })}
      />
      <FigureCard
        label={t('hygiene.stores.unresolvedItems')}
        value={flagCount}
        tone={flagCount > 0 ? 'danger' : undefined}
        onPress={onShowFlags}
      />
    </Row>
  );

  function renderStore(status: Schemas['HygieneStoreStatus']) {
    const state = getState(status);
    const { icon, tone } = stateStyles[state];
    const count = status.unresolvedFlagCount;
    return (
      <ItemCard
        title={status.storeName}
        description={t(`hygiene.stores.${state}`)}
        leading={<IconTile name={icon} tone={tone} />}
        trailing={
          <Row>
            {count > 0 && <Badge tone="danger" label={t('hygiene.flaggedCount', { count })} />}
            <Icon name="chevron-right" />
          </Row>
        }
        onPress={() => onSelectStore(status.storeId)}
      />
    );
  }

  return (
    <Screen {...frame} scrolls={false}>
      <QueryList
        query={query}
        items={statuses}
        getKey={(status) => status.storeId}
        header={statuses.length > 0 && header}
        empty={noStoresState}
        renderItem={renderStore}
      />
    </Screen>
  );
}
