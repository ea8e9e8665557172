import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryList } from '@/components/ui/QueryList';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useEvaluationPages } from '@/hooks/evaluations/useEvaluations';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import { isInProgress, type EvaluationSummary } from '@/utils/evaluationSteps';
import { joinDetails } from '@/utils/format';
import { EvaluationBadges } from './EvaluationBadges';
import { GroupHeading } from './GroupHeading';
import { TeamFilterBar, type TeamFilters } from './TeamFilterBar';

/** The server lists the groups in this order. */
function getGroup(evaluation: EvaluationSummary) {
  if (evaluation.allowedActions.includes('submit')) return 'turn';
  return isInProgress(evaluation) ? 'waiting' : 'finished';
}

export function TeamEvaluations({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const [filters, setFilters] = useState<TeamFilters>({ search: '' });
  const search = useDebouncedValue(filters.search.trim());
  const { periodId, stage, storeId, isOverdue } = filters;
  const { query, items, firstPage } = useEvaluationPages({
    own: 'false',
    cancelled: 'false',
    periodId,
    periodStatus: periodId ? undefined : 'open',
    stage,
    storeId,
    overdue: isOverdue ? 'true' : undefined,
    search: search || undefined,
  });
  const periods = firstPage?.periods ?? [];
  const listedPeriods = periods.filter(({ id, status }) =>
    periodId ? id === periodId : status === 'open',
  );
  const onlyPeriod = listedPeriods.length === 1 ? listedPeriods[0] : undefined;
  // The bar stays while a filter's page is missing, as it is offline, so that the filter can be cleared.
  const showsFilterBar = firstPage === undefined || periods.length > 0;
  const openPeriods = () => navigation.navigate('Periods', { selectedId: onlyPeriod?.id });

  function getEmptyState(): EmptyStateProps {
    const icon = 'award';
    if (listedPeriods.length === 0) {
      return {
        icon,
        title: t('evaluations.list.noPeriod'),
        message: t(
          isAdmin ? 'evaluations.list.noPeriodAdminMessage' : 'evaluations.list.noPeriodMessage',
        ),
        action: isAdmin
          ? { label: t('evaluations.list.managePeriods'), onPress: openPeriods }
          : undefined,
      };
    }
    if (search || stage || storeId || isOverdue) {
      return { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') };
    }
    return {
      icon,
      title: t('evaluations.list.noTeam'),
      message: t('evaluations.list.noTeamMessage'),
      action: isAdmin
        ? { label: t('evaluations.list.addPeople'), onPress: openPeriods }
        : undefined,
    };
  }

  function renderEvaluation(evaluation: EvaluationSummary, index: number) {
    const { id, userName, gradeName, courseName, storeName, periodName } = evaluation;
    const group = getGroup(evaluation);
    const previous = items?.[index - 1];
    return (
      <Column gap={8}>
        {(!previous || getGroup(previous) !== group) && (
          <GroupHeading
            title={t(`evaluations.list.groups.${group}`, { count: firstPage?.counts.actorTurn })}
          />
        )}
        <ItemCard
          title={userName}
          description={joinDetails(
            gradeName,
            courseName,
            isAdmin && storeName,
            !onlyPeriod && periodName,
          )}
          leading={<Avatar name={userName} />}
          trailing={<EvaluationBadges evaluation={evaluation} />}
          edge={group === 'turn' ? 'info' : undefined}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      </Column>
    );
  }

  return (
    <>
      {showsFilterBar && (
        <TeamFilterBar
          filters={filters}
          periods={periods}
          periodLabel={onlyPeriod?.name}
          onChange={setFilters}
        />
      )}
      <QueryList
        query={query}
        items={items}
        getKey={({ id }) => id}
        renderItem={renderEvaluation}
        empty={getEmptyState()}
        header={
          firstPage !== undefined &&
          firstPage.counts.total > 0 && (
            <Row gap={12} style={styles.progress}>
              <Column fill>
                <ProgressBar
                  label={t('evaluations.list.progress', firstPage.counts)}
                  fraction={firstPage.counts.done / firstPage.counts.total}
                  showsLabel
                />
              </Column>
              <Button
                label={t('evaluations.list.periodProgress')}
                variant="link"
                onPress={openPeriods}
              />
            </Row>
          )
        }
      />
    </>
  );
}

// The link's 44 pt target already provides the spacing.
const styles = StyleSheet.create({ progress: { marginTop: -4, marginBottom: -20 } });
