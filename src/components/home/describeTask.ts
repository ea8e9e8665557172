import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { formatDate, formatMonth } from '@/utils/format';

interface TaskDescription {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export function describeTask(task: Schemas['HomeTask'], t: TFunction): TaskDescription {
  const { kind, totalCount, doneCount, dueDate } = task;
  const name = task.name ?? '';
  const count = totalCount;
  switch (kind) {
    case 'goals':
      return { icon: 'flag', tone: 'info', title: t('home.tasks.goals'), description: name };
    case 'self':
      return {
        icon: 'edit-3',
        tone: 'info',
        title: t(doneCount > 0 ? 'home.tasks.selfStarted' : 'home.tasks.self'),
        description: doneCount > 0 ? t('home.tasks.scored', { doneCount, totalCount }) : name,
      };
    case 'first':
    case 'final':
      return {
        icon: 'award',
        tone: kind === 'first' ? 'info' : 'violet',
        title: t(`home.tasks.${kind}`, { count, name }),
        description:
          count > 1 ? t('home.tasks.startingWith', { name }) : t(`home.tasks.${kind}Description`),
      };
    case 'monthly_evaluations':
      return {
        icon: 'trending-up',
        tone: 'info',
        title: t('home.tasks.monthlyEvaluations', { month: formatMonth(name, 'month') }),
        description: t('home.tasks.doneOfTotal', { doneCount, totalCount }),
      };
    case 'shift_preferences':
      return {
        icon: 'calendar',
        tone: 'violet',
        title: t('home.tasks.shiftPreferences', { month: formatMonth(name, 'month') }),
        description: t('home.tasks.notSubmitted'),
      };
    case 'shift_board':
      return {
        icon: 'grid',
        tone: 'violet',
        title: t('home.tasks.shiftBoard', { month: formatMonth(name, 'month') }),
        description: t('home.tasks.shiftBoardDescription'),
      };
    case 'open_shift_month':
      return {
        icon: 'calendar',
        tone: 'violet',
        title: t('home.tasks.openShiftMonth', { month: formatMonth(name, 'month') }),
        description: t('home.tasks.openShiftMonthDescription'),
      };
    case 'missing_participants':
      return {
        icon: 'user-plus',
        tone: 'info',
        title: t('home.tasks.missingParticipants', { count }),
        description: name,
      };
    case 'hygiene_check':
      return {
        icon: 'check-square',
        tone: 'success',
        title: t('home.tasks.hygieneCheck'),
        description: t('home.tasks.itemCount', { count }),
      };
    case 'hygiene_flags':
      return {
        icon: 'alert-triangle',
        tone: 'danger',
        title: t('home.tasks.hygieneFlags', { count }),
        description: t('home.tasks.hygieneFlagsDescription'),
      };
    case 'own_qualification':
      return {
        icon: 'shield',
        tone: 'warning',
        title: t('home.tasks.ownQualification', { name }),
        description: dueDate
          ? t('home.tasks.expires', { date: formatDate(dueDate, 'medium') })
          : '',
      };
    case 'team_qualifications':
      return {
        icon: 'shield',
        tone: 'warning',
        title: t('home.tasks.teamQualifications'),
        description: t('home.tasks.teamQualificationsDescription', { count }),
      };
    case 'failed_invites':
      return {
        icon: 'mail',
        tone: 'warning',
        title: t('home.tasks.failedInvites', { count }),
        description: t('home.tasks.failedInvitesDescription'),
      };
  }
}
