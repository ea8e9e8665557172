import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ParticipantCard } from '@/components/periods/ParticipantCard';
import { ParticipantFilters } from '@/components/periods/ParticipantFilters';
import { ParticipantMenu } from '@/components/periods/ParticipantMenu';
import { ReassignSheet } from '@/components/periods/ReassignSheet';
import { SelectionBar } from '@/components/periods/SelectionBar';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import {
  useParticipants,
  usePendingParticipantIds,
  useReminders,
  type Participant,
} from '@/hooks/periods/useParticipants';
import { usePeriod } from '@/hooks/periods/usePeriods';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import { toggleItem } from '@/utils/arrays';

/** Large enough that "Select all" covers a whole store or evaluator. */
const PAGE_SIZE = 200;

function filterByAction(participants: Participant[], action: 'remind' | 'reassign') {
  return participants.filter(({ allowedActions }) => allowedActions.includes(action));
}

export function PeriodPeopleScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { periodId, ...filter } = useRouteParams<'PeriodPeople'>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const period = usePeriod(periodId).data;
  const { query, items = [] } = useParticipants(periodId, { ...filter, search, limit: PAGE_SIZE });
  const pendingIds = usePendingParticipantIds();
  const { sendReminders, isReminding } = useReminders(periodId);
  const [menuParticipant, setMenuParticipant] = useState<Participant>();
  const [participantsToReassign, setParticipantsToReassign] = useState<Participant[]>();
  /** Undefined while the list is not selecting. */
  const [selectedIds, setSelectedIds] = useState<string[]>();

  const selected = items.filter(({ id }) => selectedIds?.includes(id));
  const remindable = filterByAction(selected, 'remind');
  const reassignable = filterByAction(selected, 'reassign');
  const canSelect =
    filterByAction(items, 'remind').length + filterByAction(items, 'reassign').length > 1;
  const stopSelecting = () => setSelectedIds(undefined);

  const footer = selectedIds && (
    <>
      <Button
        label={t('periods.people.remind')}
        variant="tinted"
        fill
        needsConnection
        isDisabled={remindable.length === 0}
        isLoading={isReminding}
        onPress={() => sendReminders(remindable.map(({ id }) => id))}
      />
      {period?.allowedActions.includes('reassign') && (
        <Button
          label={t('periods.people.reassign')}
          fill
          isDisabled={reassignable.length === 0}
          onPress={() => setParticipantsToReassign(reassignable)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('periods.people.title')}
      subtitle={period?.name}
      scrolls={false}
      footer={footer}
      actions={
        (canSelect || selectedIds) && (
          <Button
            variant="link"
            label={t(selectedIds ? 'common.done' : 'periods.people.select')}
            onPress={() => setSelectedIds(selectedIds ? undefined : [])}
          />
        )
      }
      toolbar={
        selectedIds ? (
          <SelectionBar
            selectedCount={selected.length}
            totalCount={items.length}
            isPartial={query.hasNextPage}
            onSelectAll={(isSelected) =>
              setSelectedIds(isSelected ? items.map(({ id }) => id) : [])
            }
          />
        ) : (
          <>
            <SearchField
              label={t('periods.people.search')}
              value={searchText}
              onChange={setSearchText}
            />
            {period && (
              <ParticipantFilters
                period={period}
                filter={filter}
                evaluatorName={items[0]?.evaluatorName}
                onChange={(change) => navigation.setParams(change)}
              />
            )}
          </>
        )
      }
    >
      <QueryList
        query={query}
        items={items}
        getKey={({ id }) => id}
        empty={{
          icon: 'users',
          title: t('periods.people.emptyTitle'),
          message: t('periods.people.emptyMessage'),
        }}
        renderItem={(participant) => (
          <ParticipantCard
            participant={participant}
            isPending={pendingIds.includes(participant.id)}
            isChecked={selectedIds?.includes(participant.id)}
            onPress={() =>
              selectedIds
                ? setSelectedIds(toggleItem(selectedIds, participant.id))
                : setMenuParticipant(participant)
            }
          />
        )}
      />
      {menuParticipant && (
        <ParticipantMenu
          periodId={periodId}
          participant={menuParticipant}
          onReassign={() => setParticipantsToReassign([menuParticipant])}
          onClose={() => setMenuParticipant(undefined)}
        />
      )}
      {participantsToReassign && (
        <ReassignSheet
          periodId={periodId}
          participants={participantsToReassign}
          onReassigned={stopSelecting}
          onClose={() => setParticipantsToReassign(undefined)}
        />
      )}
    </Screen>
  );
}
