import { useTranslation } from 'react-i18next';
import { CheckDetail } from '@/components/hygiene/CheckDetail';
import { FlagList } from '@/components/hygiene/FlagList';
import { MonthHistory } from '@/components/hygiene/MonthHistory';
import { StoreChip, ViewSwitcher } from '@/components/hygiene/ReviewControls';
import { StoreOverview } from '@/components/hygiene/StoreOverview';
import { TodayChecklist } from '@/components/hygiene/TodayChecklist';
import { useCurrentUser } from '@/contexts/SessionContext';
import { countUnresolvedFlags, useStoreStatuses } from '@/hooks/hygiene/useStoreStatuses';
import { ListDetail } from '@/navigation/ListDetail';
import type { HygieneView } from '@/navigation/routes/hygiene';
import { useAppNavigation, useRouteParams } from '@/navigation/types';

const LIST_SHARE = 0.36;

export function HygieneScreen() {
  return useCurrentUser().role === 'staff' ? <TodayChecklist /> : <HygieneReview />;
}

function HygieneReview() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { view = 'today', storeId: chosenStoreId } = useRouteParams<'Hygiene'>() ?? {};
  const isAdmin = user.role === 'admin';
  const storeId = isAdmin ? chosenStoreId : (user.storeId ?? undefined);
  const { statuses } = useStoreStatuses();
  const storeStatus = statuses.find((status) => status.storeId === storeId);
  const flagCount = storeId
    ? (storeStatus?.unresolvedFlagCount ?? 0)
    : countUnresolvedFlags(statuses);

  const selectView = (nextView: HygieneView) =>
    navigation.setParams({ view: nextView, selectedId: undefined });
  const selectStore = (id: string | undefined) =>
    navigation.setParams({ storeId: id, selectedId: undefined });

  const frame = {
    title: t('hygiene.title'),
    subtitle: storeStatus?.storeName,
    actions: isAdmin && <StoreChip statuses={statuses} storeId={storeId} onChange={selectStore} />,
    toolbar: <ViewSwitcher view={view} unresolvedFlagCount={flagCount} onChange={selectView} />,
    // Keeps the switcher at the left edge, where the two-pane views have it.
    maxWidth: Infinity,
  };
  const placeholderMessage = t('hygiene.check.selectMessage');

  if (view === 'flagged') {
    return (
      <ListDetail
        listShare={LIST_SHARE}
        renderList={(selection) => <FlagList frame={frame} storeId={storeId} {...selection} />}
        renderDetail={({ id }) => <CheckDetail id={id} />}
        placeholder={{
          icon: 'flag',
          title: t('hygiene.flags.selectTitle'),
          message: placeholderMessage,
        }}
      />
    );
  }
  if (isAdmin && !storeId) {
    return (
      <StoreOverview
        frame={frame}
        isForHistory={view === 'history'}
        onSelectStore={selectStore}
        onShowFlags={() => selectView('flagged')}
      />
    );
  }
  if (view === 'history' && storeId) {
    return (
      <ListDetail
        listShare={LIST_SHARE}
        renderList={(selection) => (
          <MonthHistory
            key={storeId}
            frame={frame}
            storeId={storeId}
            onOpenToday={() => selectView('today')}
            {...selection}
          />
        )}
        renderDetail={({ id }) => <CheckDetail id={id} />}
        placeholder={{
          icon: 'calendar',
          title: t('hygiene.check.selectTitle'),
          message: placeholderMessage,
        }}
      />
    );
  }
  return (
    <TodayChecklist
      {...frame}
      storeId={storeId}
      onSetUp={
        isAdmin ? () => navigation.navigate('HygieneTemplates', { selectedId: storeId }) : undefined
      }
    />
  );
}
