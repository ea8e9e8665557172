import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { i18n } from '@/i18n';
import {
  getDisplayTitle,
  hasChanges,
  listChangedScores,
  type CriteriaDiff,
  type CriterionChange,
} from '@/utils/criteria';
import { joinDetails } from '@/utils/format';

const changeIcons = {
  added: { name: 'plus', tone: 'success' },
  removed: { name: 'minus', tone: 'danger' },
  edited: { name: 'edit-2', tone: 'info' },
  reordered: { name: 'list', tone: 'neutral' },
} as const;

function formatChange(change: CriterionChange): string {
  const { criterion } = change;
  if (change.kind !== 'edited')
    return i18n.t(`criteria.changes.${change.kind}`, { weight: criterion.weight });
  const { previous } = change;
  const scores = listChangedScores(previous, criterion);
  return joinDetails(
    previous.title !== criterion.title &&
      i18n.t('criteria.changes.renamed', { title: previous.title }),
    previous.weight !== criterion.weight &&
      i18n.t('criteria.changes.weight', { from: previous.weight, to: criterion.weight }),
    previous.description !== criterion.description && i18n.t('criteria.changes.description'),
    scores.length > 0 &&
      i18n.t('criteria.changes.scores', { count: scores.length, scores: scores.join(', ') }),
  );
}

function ChangeRow({
  kind,
  title,
  detail,
}: {
  kind: keyof typeof changeIcons;
  title: string;
  detail?: string;
}) {
  return (
    <Row gap={12}>
      <IconTile {...changeIcons[kind]} size={28} isRound />
      <CaptionedText text={title} caption={detail} />
    </Row>
  );
}

export function ChangeList({ diff }: { diff: CriteriaDiff }) {
  const { t } = useTranslation();
  if (!hasChanges(diff)) return <Hint message={t('criteria.changes.none')} />;
  return (
    <Column gap={10}>
      {diff.changes.map((change) => (
        <ChangeRow
          key={change.criterion.id}
          kind={change.kind}
          title={getDisplayTitle(change.criterion)}
          detail={formatChange(change)}
        />
      ))}
      {diff.isReordered && <ChangeRow kind="reordered" title={t('criteria.changes.reordered')} />}
    </Column>
  );
}
