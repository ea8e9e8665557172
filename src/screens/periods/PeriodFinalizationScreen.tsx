import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FinalizationCard } from '@/components/periods/FinalizationCard';
import { FinalizationResults } from '@/components/periods/FinalizationResults';
import { SelectionBar } from '@/components/periods/SelectionBar';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useFinalization, useFinalizationPreview } from '@/hooks/periods/usePeriodResults';
import { usePeriod } from '@/hooks/periods/usePeriods';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { isOutlier } from '@/utils/periods';

export function PeriodFinalizationScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { periodId } = useRouteParams<'PeriodFinalization'>();
  const period = usePeriod(periodId).data;
  const query = useFinalizationPreview(periodId);
  const { finalizeEvaluations, isFinalizing } = useFinalization(periodId);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [results, setResults] = useState<Schemas['FinalizationOutcome'][]>();

  const { items = [], totalCount = 0 } = query.data ?? {};
  // The scores of a marked evaluator deserve a look first, so they start unselected.
  const isSelected = ({ id, evaluatorTendency }: Schemas['FinalizationCandidate']) =>
    choices[id] ?? !isOutlier(evaluatorTendency);
  const selected = items.filter(isSelected);
  const outlierCount = items.filter((item) => isOutlier(item.evaluatorTendency)).length;
  const screenProps = {
    title: t('periods.finalization.title'),
    subtitle: period?.name,
    scrolls: false,
  };

  async function finalizeSelected() {
    const isConfirmed = await confirm({
      title: t('periods.finalization.confirmTitle', { count: selected.length }),
      message: t('periods.finalization.confirmMessage'),
      confirmLabel: t('periods.finalization.confirm'),
    });
    if (isConfirmed) setResults((await finalizeEvaluations(selected))?.items);
  }

  if (results) {
    const closeResults = () => (items.length > 0 ? setResults(undefined) : navigation.goBack());
    const label = items.length > 0 ? t('periods.finalization.reviewRest') : t('common.done');
    return (
      <Screen {...screenProps} footer={<Button label={label} fill onPress={closeResults} />}>
        <FinalizationResults results={results} />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      toolbar={
        items.length > 0 && (
          <SelectionBar
            selectedCount={selected.length}
            totalCount={items.length}
            onSelectAll={(value) =>
              setChoices(Object.fromEntries(items.map(({ id }) => [id, value])))
            }
          />
        )
      }
      footer={
        items.length > 0 && (
          <Button
            label={t('periods.finalization.submit', { count: selected.length })}
            fill
            needsConnection
            isDisabled={selected.length === 0}
            isLoading={isFinalizing}
            onPress={finalizeSelected}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={items}
        getKey={({ id }) => id}
        header={
          items.length > 0 && (
            <>
              <Hint message={t('periods.finalization.introduction')} />
              {outlierCount > 0 && (
                <Banner
                  tone="warning"
                  message={t('periods.finalization.outliers', { count: outlierCount })}
                />
              )}
              {totalCount > items.length && (
                <Banner
                  message={t('periods.finalization.limited', { count: items.length, totalCount })}
                />
              )}
            </>
          )
        }
        empty={{
          icon: 'check-square',
          title: t('periods.finalization.emptyTitle'),
          message: t('periods.finalization.emptyMessage'),
        }}
        renderItem={(candidate) => (
          <FinalizationCard
            candidate={candidate}
            isChecked={isSelected(candidate)}
            onToggle={() => setChoices({ ...choices, [candidate.id]: !isSelected(candidate) })}
          />
        )}
      />
    </Screen>
  );
}
