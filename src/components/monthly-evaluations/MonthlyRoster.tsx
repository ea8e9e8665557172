import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupHeading } from '@/components/evaluations/list/GroupHeading';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FilterChip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { MonthSwitcher } from '@/components/ui/MonthCalendar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryList } from '@/components/ui/QueryList';
import { useContentStyle } from '@/components/ui/screenContent';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentUser } from '@/contexts/SessionContext';
import {
  useMonthlyRoster,
  useRosterStoreFilter,
  type RosterEntry,
} from '@/hooks/monthly-evaluations/useMonthlyRoster';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useNow';
import type { Selection } from '@/navigation/ListDetail';
import { getMonth } from '@/utils/dates';
import { formatMonth } from '@/utils/format';
import { getSelectionId, parseSelectionId } from '@/utils/monthlyEvaluations';
import { RosterCard } from './RosterCard';

const groups = ['toDo', 'done', 'noCriteria'] as const;

function getGroup({ evaluation, pending, criteriaSet }: RosterEntry): (typeof groups)[number] {
  if (evaluation || pending) return 'done';
  return criteriaSet ? 'toDo' : 'noCriteria';
}

/** Puts each group's name before its entries. */
function buildRows(entries: RosterEntry[] = []) {
  return groups.flatMap((group) => {
    const members = entries.filter((entry) => getGroup(entry) === group);
    return members.length === 0 ? [] : [group, ...members];
  });
}

function RosterFilters({ search, onSearch }: { search: string; onSearch(text: string): void }) {
  const { storeId, setStoreId } = useRosterStoreFilter();
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentStyle();
  const stores = useOrganization().data?.stores;
  return (
    <Column gap={4} style={{ paddingHorizontal, paddingVertical: 4 }}>
      <SearchField
        label={t('monthlyEvaluations.roster.search')}
        value={search}
        onChange={onSearch}
      />
      <Row>
        <FilterChip
          label={t('common.store')}
          options={buildUnitOptions(stores, storeId)}
          value={storeId}
          onChange={setStoreId}
        />
      </Row>
    </Column>
  );
}

export function MonthlyRoster({
  selectedId,
  onSelect,
  viewSwitch,
}: Selection & { viewSwitch: ReactNode }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { storeId } = useRosterStoreFilter();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(
    (selectedId && parseSelectionId(selectedId)?.month) || currentMonth,
  );
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const { query, entries, progress } = useMonthlyRoster({ month, storeId, search });
  const showsProgress = progress !== undefined && progress.totalCount > 0 && !search;

  return (
    <>
      {isAdmin && <RosterFilters search={searchText} onSearch={setSearchText} />}
      <QueryList
        query={query}
        items={buildRows(entries)}
        getKey={(row) => (typeof row === 'string' ? row : row.userId)}
        getItemType={(row) => typeof row}
        header={
          <>
            {viewSwitch}
            <Card>
              <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setMonth} />
              {showsProgress && (
                <ProgressBar
                  showsLabel
                  label={t('monthlyEvaluations.roster.progress', progress)}
                  fraction={progress.doneCount / progress.totalCount}
                />
              )}
            </Card>
            {showsProgress && progress.doneCount === progress.totalCount && (
              <Banner
                tone="success"
                message={t('monthlyEvaluations.roster.allDone', {
                  month: formatMonth(month, 'month'),
                })}
              />
            )}
          </>
        }
        empty={
          search
            ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') }
            : {
                icon: 'users',
                title: t('monthlyEvaluations.roster.emptyTitle'),
                message: t('monthlyEvaluations.roster.emptyMessage'),
              }
        }
        renderItem={(row) =>
          typeof row === 'string' ? (
            <GroupHeading title={t(`monthlyEvaluations.roster.groups.${row}`)} />
          ) : (
            <RosterCard
              entry={row}
              showsStore={isAdmin}
              isSelected={getSelectionId(row) === selectedId}
              onPress={() => onSelect(getSelectionId(row))}
            />
          )
        }
      />
    </>
  );
}
