import type { CellStatus, CoverageCell } from '@/hooks/criteria/useCriteriaSets';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme/colors';
import { getSetName } from '@/utils/criteria';
import { joinDetails } from '@/utils/format';

const statusTones: Record<CellStatus, Tone> = {
  published: 'success',
  draft: 'warning',
  pending: 'warning',
  missing: 'danger',
  unused: 'neutral',
};

/** The texts and state that the grid and the list show for a cell. */
export function describeCell(cell: CoverageCell) {
  const { status, version, criterionCount, userCount } = cell;
  // People without published criteria cannot be evaluated, even while a draft exists.
  const isUncovered = version === 0 && userCount > 0;
  const badge = { label: i18n.t(`criteria.statuses.${status}`), tone: statusTones[status] };
  const criteria =
    criterionCount > 0 && i18n.t('criteria.criterionCount', { count: criterionCount });
  const people =
    userCount > 0
      ? i18n.t('common.peopleCount', { count: userCount })
      : i18n.t('criteria.coverage.nobody');
  const accessibilityLabel = joinDetails(getSetName(cell), badge.label, criteria, people);
  return { isUncovered, badge, criteria, people, accessibilityLabel };
}
