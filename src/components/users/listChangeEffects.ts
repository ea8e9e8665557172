import type { IconName } from '@/components/ui/Icon';
import type { UserChangeReview } from '@/hooks/users/useUserChange';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';

interface ChangeEffect {
  icon: IconName;
  tone: Tone;
  text: string;
}

const { t } = i18n;

/** Puts the server's preview into the user's words, sign-in first. */
export function listChangeEffects(
  { kind, change }: UserChangeReview,
  preview: Schemas['UserChangePreview'],
): ChangeEffect[] {
  const effects: ChangeEffect[] = [];
  const addEffect = (icon: IconName, tone: Tone, text: string) =>
    effects.push({ icon, tone, text });
  const { status, cancelledEvaluationCount, flaggedShiftCount } = preview;

  if (kind === 'disable') {
    addEffect(
      'log-out',
      'danger',
      t('users.review.effects.signedOut', { count: preview.endedSessionCount }),
    );
  }
  if (kind === 'enable' && status === 'active') {
    addEffect('log-in', 'success', t('users.review.effects.canSignIn'));
    addEffect('star', 'neutral', t('users.review.effects.notRestored'));
  }
  if (kind === 'enable' && status === 'invited')
    addEffect('mail', 'info', t('users.review.effects.needsInvite'));
  if (change.email && status === 'active')
    addEffect('log-in', 'info', t('users.review.effects.newAddress'));
  if (preview.revokesInvite) addEffect('mail', 'danger', t('users.review.effects.inviteRevoked'));
  if (preview.resendsInvite) addEffect('mail', 'info', t('users.review.effects.inviteResent'));

  if (cancelledEvaluationCount > 0) {
    addEffect(
      'star',
      'warning',
      t('users.review.effects.cancelled', { count: cancelledEvaluationCount }),
    );
  }
  for (const { evaluatorName: name, evaluationCount: count } of preview.reassignments) {
    addEffect('repeat', 'info', t('users.review.effects.reassigned', { name, count }));
  }
  for (const name of preview.clearedStoreNames) {
    addEffect('user-check', 'warning', t('users.review.effects.evaluatorCleared', { name }));
  }
  if (flaggedShiftCount > 0) {
    addEffect(
      'calendar',
      'warning',
      t('users.review.effects.shiftsFlagged', { count: flaggedShiftCount }),
    );
  }

  for (const text of preview.careerTexts) {
    addEffect('briefcase', 'success', t('users.review.effects.careerEntry', { text }));
  }
  if (kind === 'disable') addEffect('archive', 'success', t('users.review.effects.historyKept'));
  return effects;
}
