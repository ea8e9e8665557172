import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { getPublishProblem } from '@/forms/criterionForm';
import {
  useCriteriaCoverage,
  type CoverageCell,
  type CoverageRow,
} from '@/hooks/criteria/useCriteriaSets';
import { useCriteriaWrites } from '@/hooks/criteria/useCriteriaWrites';
import type { Schemas } from '@/services/api/types';
import { toggleItem } from '@/utils/arrays';
import { copyCriteria, getSetId, getSetName, type Criterion } from '@/utils/criteria';

interface CopySheetProps {
  set: Schemas['CriteriaSet'];
  criteria: Criterion[];
  onClose(): void;
}

const isEmptyCell = ({ status }: CoverageCell) => status === 'missing' || status === 'unused';

function CopyForm({ set, criteria, rows, onClose }: CopySheetProps & { rows: CoverageRow[] }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { saveLocalDraft, syncDraft, publishSet } = useCriteriaWrites();
  const [targetIds, setTargetIds] = useState<string[]>([]);
  const [publishesEmptySets, setPublishesEmptySets] = useState(false);

  const candidates = rows.flatMap(({ cells }) => cells).filter(({ id }) => id !== getSetId(set));
  const targets = candidates.filter(({ id }) => targetIds.includes(id));
  const emptyIds = candidates.filter(isEmptyCell).map(({ id }) => id);
  const canPublish = targets.some(isEmptyCell) && getPublishProblem(criteria) === undefined;

  function copyTo(cell: CoverageCell) {
    const draft = {
      baseVersion: cell.version,
      expectedRevision: cell.draft?.revision,
      criteria: copyCriteria(criteria),
    };
    saveLocalDraft(cell.id, draft);
    return canPublish && publishesEmptySets && isEmptyCell(cell)
      ? publishSet(cell.id, getSetName(cell), draft)
      : syncDraft(cell.id);
  }

  async function copyToTargets() {
    const count = targets.filter(({ status }) => status === 'draft').length;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('criteria.copy.replaceTitle', { count }),
        message: t('criteria.copy.replaceMessage'),
        confirmLabel: t('criteria.copy.replace'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    for (const cell of targets) void copyTo(cell);
    showToast(t('criteria.copy.done', { count: targets.length }));
    onClose();
  }

  if (candidates.length === 0) return <Hint message={t('criteria.copy.noTargets')} />;
  return (
    <>
      {emptyIds.length > 1 && (
        <Row>
          <Chip
            icon="check-square"
            label={t('criteria.copy.selectEmpty')}
            onPress={() => setTargetIds(emptyIds)}
          />
        </Row>
      )}
      <Column gap={2}>
        {candidates.map(
          (cell) =>
            cell.status !== 'pending' && (
              <ChoiceRow
                key={cell.id}
                role="checkbox"
                label={getSetName(cell)}
                description={t(`criteria.copy.targetStates.${cell.status}`)}
                isChecked={targetIds.includes(cell.id)}
                onPress={() => setTargetIds(toggleItem(targetIds, cell.id))}
              />
            ),
        )}
      </Column>
      {canPublish && (
        <ListGroup>
          <SwitchRow
            title={t('criteria.copy.publishEmpty')}
            description={t('criteria.copy.publishEmptyHint')}
            value={publishesEmptySets}
            onChange={setPublishesEmptySets}
          />
        </ListGroup>
      )}
      <Button
        label={t('criteria.copy.confirm', { count: targets.length })}
        isDisabled={targets.length === 0}
        onPress={copyToTargets}
      />
    </>
  );
}

export function CopySheet(props: CopySheetProps) {
  const { t } = useTranslation();
  const { query, rows } = useCriteriaCoverage();
  return (
    <Sheet
      title={t('criteria.copy.title', { name: getSetName(props.set) })}
      subtitle={t('criteria.copy.subtitle')}
      onClose={props.onClose}
    >
      <QueryView query={query}>{() => <CopyForm {...props} rows={rows} />}</QueryView>
    </Sheet>
  );
}
