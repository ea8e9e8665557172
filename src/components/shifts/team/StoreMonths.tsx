import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, ItemCard } from '@/components/ui/Card';
import { Columns, COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useShiftMonths } from '@/hooks/shifts/useShiftMonths';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/types';
import { TWO_PANE_MIN_WIDTH } from '@/theme/metrics';
import { formatDate, formatMonth } from '@/utils/format';
import { MonthCard } from './MonthCard';
import { OpenMonthSheet } from './OpenMonthSheet';
import { SetupEditor } from './SetupEditor';

interface StoreMonthsProps {
  store: { id: string; name: string; timeZone: string };
  toolbar: ReactNode;
  actions?: ReactNode;
}

/** A store's shift months, with its set-up beside them on a tablet. */
export function StoreMonths({ store, toolbar, actions }: StoreMonthsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { query, months, pendingMonths } = useShiftMonths(store.id);
  const [isOpening, setIsOpening] = useState(false);
  const openedMonths = [...months, ...pendingMonths].map(({ month }) => month);

  const renderMonths = () => (
    <Column gap={8}>
      {pendingMonths.map(({ id, month, prefDeadline }) => (
        <ItemCard
          key={id}
          title={formatMonth(month)}
          description={t('shifts.preferences.due', { date: formatDate(prefDeadline) })}
          leading={<IconTile name="inbox" tone="neutral" />}
          trailing={<PendingBadge />}
        />
      ))}
      {months.map((shiftMonth) => (
        <MonthCard key={shiftMonth.id} shiftMonth={shiftMonth} />
      ))}
      {openedMonths.length === 0 && (
        <Card>
          <EmptyState
            icon="calendar"
            title={t('shifts.notOpened')}
            message={t('shifts.team.notOpenedMessage')}
          />
        </Card>
      )}
      {query.hasNextPage && (
        <Button
          label={t('shifts.team.earlierMonths')}
          variant="link"
          needsConnection
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );

  const setupLink = (
    <ListGroup>
      <ListRow
        title={t('shifts.setup.title')}
        description={t('shifts.setup.description')}
        icon="sliders"
        onPress={() => navigation.navigate('ShiftSetup', { storeId: store.id })}
      />
    </ListGroup>
  );

  return (
    <Screen
      title={t('shifts.tab')}
      subtitle={store.name}
      actions={actions}
      toolbar={toolbar}
      maxWidth={COLUMNS_MAX_WIDTH}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('shifts.team.openMonth')}
          icon="plus"
          fill={!isWide}
          onPress={() => setIsOpening(true)}
        />
      }
    >
      <Columns
        minWidth={TWO_PANE_MIN_WIDTH}
        first={
          <Section title={t('shifts.team.months')}>
            <QueryView query={query}>{renderMonths}</QueryView>
          </Section>
        }
        second={isWide ? <SetupEditor storeId={store.id} /> : setupLink}
      />
      {isOpening && (
        <OpenMonthSheet
          store={store}
          openedMonths={openedMonths}
          onClose={() => setIsOpening(false)}
        />
      )}
    </Screen>
  );
}
