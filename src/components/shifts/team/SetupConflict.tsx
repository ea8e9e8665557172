import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useConflictingSetup } from '@/hooks/shifts/useShiftSetup';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';
import { formatTimeRange } from '@/utils/shifts';

interface SetupConflictProps {
  storeId: string;
  /** Resolves with false if the server refused the set-up. */
  onSave(setup: Schemas['ShiftSetup']): Promise<boolean>;
}

/** Offers a queued save that was refused later, when its form had already closed. */
export function SetupConflict({ storeId, onSave }: SetupConflictProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { conflictingSetup, discardConflictingSetup } = useConflictingSetup(storeId);
  if (!conflictingSetup) return null;

  const summary = joinDetails(
    ...conflictingSetup.slots.map((slot) => `${slot.name} ${formatTimeRange(slot)}`),
    ...conflictingSetup.positions,
  );

  async function confirmAndReplace(setup: Schemas['ShiftSetup']) {
    const isConfirmed = await confirm({
      title: t('shifts.setup.conflict.replaceTitle'),
      message: t('shifts.setup.conflict.replaceMessage'),
      confirmLabel: t('shifts.setup.conflict.replace'),
      isDestructive: true,
    });
    if (isConfirmed && (await onSave(setup))) discardConflictingSetup();
  }

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('shifts.setup.conflict.discardTitle'),
      message: t('shifts.setup.conflict.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardConflictingSetup();
  }

  return (
    <Banner
      tone="warning"
      title={t('shifts.setup.conflict.title')}
      message={t('shifts.setup.conflict.message', {
        summary: summary || t('shifts.setup.conflict.empty'),
      })}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('shifts.setup.conflict.useMine')}
        onPress={() => confirmAndReplace(conflictingSetup)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('shifts.setup.conflict.keepTheirs')}
        onPress={confirmAndDiscard}
      />
    </Banner>
  );
}
