import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { getPublishProblem } from '@/forms/criterionForm';
import {
  useCriteriaCoverage,
  type CoverageCell,
  type CoverageRow,
} from '@/hooks/criteria/useCriteriaSets';
import { useCriteriaWrites } from '@/hooks/criteria/useCriteriaWrites';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles } from '@/theme/useColors';
import { toggleItem } from '@/utils/arrays';
import { copyCriteria, getSetId, getSetName, type Criterion } from '@/utils/criteria';

interface CopySheetProps {
  set: Schemas['CriteriaSet'];
  criteria: Criterion[];
  onClose(): void;
}

const isEmptyCell = ({ status }: CoverageCell) => status === 'missing' || status === 'unused';

function getTargetIcon(cell: CoverageCell): IconName {
  if (isEmptyCell(cell)) return 'plus';
  return cell.status === 'draft' ? 'edit-2' : 'file-text';
}

function CopyForm({ set, criteria, rows, onClose }: CopySheetProps & { rows: CoverageRow[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const showToast = useToast();
  const { saveLocalDraft, syncDraft, publishSet } = useCriteriaWrites();
  const [targetIds, setTargetIds] = useState<string[]>([]);
  const [publishesEmptySets, setPublishesEmptySets] = useState(false);

  const isCandidate = ({ id, status }: CoverageCell) =>
    id !== getSetId(set) && status !== 'pending';
  const candidates = rows.flatMap(({ cells }) => cells).filter(isCandidate);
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
      <Column gap={0} style={styles.grades}>
        {rows.map(({ grade, cells }) => (
          <Row key={grade.id} role="group" aria-label={grade.name} style={styles.grade}>
            <Text variant="label" style={styles.gradeName}>
              {grade.name}
            </Text>
            <Row gap={6} wrap fill style={styles.courses}>
              {cells.filter(isCandidate).map((cell) => (
                <Chip
                  key={cell.id}
                  label={cell.courseName}
                  icon={targetIds.includes(cell.id) ? 'check' : getTargetIcon(cell)}
                  isSelected={targetIds.includes(cell.id)}
                  onPress={() => setTargetIds(toggleItem(targetIds, cell.id))}
                />
              ))}
            </Row>
          </Row>
        ))}
      </Column>
      <Column gap={6}>
        <Hint icon="plus" message={t('criteria.copy.emptyTarget')} />
        <Hint icon="file-text" message={t('criteria.copy.publishedTarget')} />
        <Hint icon="edit-2" message={t('criteria.copy.draftTarget')} />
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

const useStyles = createThemedStyles((colors) => ({
  grades: { borderTopWidth: 1, borderColor: colors.divider },
  grade: { paddingVertical: 4, borderBottomWidth: 1, borderColor: colors.divider },
  gradeName: { width: 68 },
  // The chips' 44 pt targets already separate wrapped lines.
  courses: { rowGap: 0 },
}));
