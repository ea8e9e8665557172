import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useCriteriaCoverage, useFetchCriteriaSet } from '@/hooks/criteria/useCriteriaSets';
import { useCriteriaTemplate } from '@/hooks/criteria/useCriteriaTemplate';
import { useIsOnline } from '@/hooks/useIsOnline';
import { copyCriteria, getSetName, type Criterion } from '@/utils/criteria';
import { joinDetails } from '@/utils/format';

interface EmptySetProps {
  onStartWith(criteria: Criterion[]): void;
  onAddCriterion(): void;
}

/** The ways to start a set that has no criteria. */
export function EmptySet({ onStartWith, onAddCriterion }: EmptySetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const templateSets = useCriteriaTemplate().data?.sets;
  const publishedCells = useCriteriaCoverage().rows.flatMap(({ cells }) =>
    cells.filter((cell) => cell.version > 0),
  );
  const fetchSet = useFetchCriteriaSet();
  const [openSheet, setOpenSheet] = useState<'template' | 'set'>();

  function startWithCopy(source: { criteria: Criterion[] } | undefined) {
    if (source) onStartWith(copyCriteria(source.criteria));
  }

  return (
    <>
      <View>
        <EmptyState
          icon="target"
          title={t('criteria.set.emptyTitle')}
          message={t('criteria.set.emptyMessage')}
        />
      </View>
      <ListGroup>
        <ListRow
          icon="layout"
          tone="violet"
          title={t('criteria.set.startFromTemplate')}
          description={t(
            templateSets || isOnline
              ? 'criteria.set.startFromTemplateHint'
              : 'common.needsConnection',
          )}
          isDisabled={!templateSets}
          onPress={() => setOpenSheet('template')}
        />
        {publishedCells.length > 0 && (
          <ListRow
            icon="copy"
            title={t('criteria.set.startFromSet')}
            description={t(isOnline ? 'criteria.set.startFromSetHint' : 'common.needsConnection')}
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('set')}
          />
        )}
        <ListRow
          icon="edit-2"
          tone="success"
          title={t('criteria.set.startBlank')}
          description={t('criteria.set.startBlankHint')}
          onPress={onAddCriterion}
        />
      </ListGroup>
      {openSheet === 'template' && templateSets && (
        <OptionSheet
          title={t('criteria.set.startFromTemplate')}
          options={templateSets.map((set, index) => ({
            value: index,
            label: getSetName(set),
            description: joinDetails(...set.criteria.map(({ title }) => title)),
          }))}
          value={-1}
          onChange={(index) => startWithCopy(templateSets[index])}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'set' && (
        <OptionSheet
          title={t('criteria.set.startFromSet')}
          options={publishedCells.map((cell) => ({
            value: cell.id,
            label: getSetName(cell),
            description: t('criteria.version', { version: cell.version }),
          }))}
          value=""
          onChange={async (setId) => startWithCopy(await fetchSet(setId))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
