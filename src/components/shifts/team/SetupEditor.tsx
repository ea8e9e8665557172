import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/contexts/FeedbackContext';
import { defaultSlot, MAX_SLOT_COUNT } from '@/forms/shiftForms';
import { useSetupEditor, useShiftSetup } from '@/hooks/shifts/useShiftSetup';
import type { Schemas } from '@/services/api/types';
import { isSameSlot } from '@/utils/shifts';
import { PositionsEditor } from './PositionsEditor';
import { SetupConflict } from './SetupConflict';
import { SetupSlotCard } from './SetupSlotCard';
import { SlotSheet } from './SlotSheet';

interface SetupSectionsProps {
  storeId: string;
  storedSetup: Schemas['ShiftSetup'];
}

function SetupSections({ storeId, storedSetup }: SetupSectionsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { setup, isPending, saveSetup } = useSetupEditor(storeId, storedSetup);
  const { slots, positions } = setup;
  const [slotSheet, setSlotSheet] = useState<{ slot?: Schemas['ShiftSlot'] }>();
  const editedSlot = slotSheet?.slot;
  const otherSlots = slots.filter(({ name }) => name !== editedSlot?.name);
  const isEditedSlotStale =
    editedSlot !== undefined && !isPending && !slots.some((slot) => isSameSlot(slot, editedSlot));

  const confirmRemoval = (name: string) =>
    confirm({
      title: t('shifts.setup.removeTitle', { name }),
      message: t('shifts.setup.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });

  async function saveSlots(nextSlots: Schemas['ShiftSlot'][]) {
    if (await saveSetup({ slots: nextSlots })) setSlotSheet(undefined);
  }

  async function removeSlot({ name }: Schemas['ShiftSlot']) {
    if (await confirmRemoval(name)) await saveSlots(otherSlots);
  }

  async function removePosition(name: string) {
    if (!(await confirmRemoval(name))) return;
    await saveSetup({ positions: positions.filter((other) => other !== name) });
  }

  function addDefaultSlots() {
    void saveSlots([
      { ...defaultSlot, name: t('shifts.setup.lunch') },
      { ...defaultSlot, name: t('shifts.setup.dinner'), start: '17:00', end: '22:00' },
    ]);
  }

  return (
    <>
      <SetupConflict storeId={storeId} onSave={saveSetup} />
      <Section
        title={t('shifts.setup.slots')}
        trailing={
          <>
            {isPending && <PendingBadge />}
            {slots.length < MAX_SLOT_COUNT && (
              <Button
                label={t('shifts.setup.addSlot')}
                icon="plus"
                variant="link"
                onPress={() => setSlotSheet({})}
              />
            )}
          </>
        }
      >
        {slots.map((slot) => (
          <SetupSlotCard key={slot.name} slot={slot} onPress={() => setSlotSheet({ slot })} />
        ))}
        {slots.length > 0 ? (
          <Hint message={t('shifts.setup.slotsHint')} />
        ) : (
          <Card>
            <EmptyState
              icon="clock"
              title={t('shifts.setup.emptyTitle')}
              message={t('shifts.setup.emptyMessage')}
              action={{
                label: t('shifts.setup.useDefaults'),
                variant: 'tinted',
                onPress: addDefaultSlots,
              }}
            />
          </Card>
        )}
      </Section>
      <Section title={t('shifts.setup.positions')}>
        <PositionsEditor
          positions={positions}
          onAdd={(name) => saveSetup({ positions: [...positions, name] })}
          onRemove={removePosition}
        />
      </Section>
      {slotSheet && (
        <SlotSheet
          slot={editedSlot}
          isStale={isEditedSlotStale}
          takenNames={otherSlots.map(({ name }) => name)}
          onSave={(slot) => saveSlots([...otherSlots, slot])}
          onRemove={removeSlot}
          onClose={() => setSlotSheet(undefined)}
        />
      )}
    </>
  );
}

/** A store's time slots and positions. Each change is saved at once. */
export function SetupEditor({ storeId }: { storeId: string }) {
  return (
    <QueryView query={useShiftSetup(storeId)}>
      {(setup) => <SetupSections key={storeId} storeId={storeId} storedSetup={setup} />}
    </QueryView>
  );
}
