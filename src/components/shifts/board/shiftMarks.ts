import type { BadgeProps } from '@/components/ui/Badge';
import { i18n } from '@/i18n';
import { isFlagged, type Assignment, type BoardPerson } from '@/utils/shiftBoard';
import { isOvernight } from '@/utils/shifts';

type Mark = Required<BadgeProps>;

/** Everything to point out about a shift, most important first. */
export function listShiftMarks(assignment: Assignment): Mark[] {
  const { shift } = assignment;
  const marks: Mark[] = [];
  if (shift.pending) {
    const label = i18n.t(shift.pending === 'save' ? 'common.pending' : 'shifts.board.removing');
    marks.push({ label, tone: 'warning', icon: 'clock' });
  }
  if (isFlagged(assignment)) {
    marks.push({ label: i18n.t('shifts.board.needsCover'), tone: 'danger', icon: 'user-x' });
  }
  for (const warning of shift.warnings) {
    const label = i18n.t(`shifts.assign.warnings.${warning}`);
    marks.push({ label, tone: 'warning', icon: 'alert-triangle' });
  }
  if (isOvernight(shift)) {
    marks.push({ label: i18n.t('shifts.overnight'), tone: 'neutral', icon: 'moon' });
  }
  return marks;
}

export function getPersonMark({ membership, isSubmitted }: BoardPerson): BadgeProps | undefined {
  if (membership !== 'member') {
    return { label: i18n.t(`shifts.board.memberships.${membership}`), tone: 'danger' };
  }
  return isSubmitted ? undefined : { label: i18n.t('shifts.board.unsubmitted'), tone: 'warning' };
}
