import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMonthWrites } from '@/hooks/shifts/useShiftMonths';
import { formatDate, formatMonth, formatNumber, joinDetails } from '@/utils/format';
import { playTapHaptic } from '@/utils/haptics';
import { listSlotCounts, type Board } from '@/utils/shiftBoard';
import { sumMinutes } from '@/utils/shifts';
import { ExpandableList } from '../ExpandableList';

export function ConfirmMonthSheet({ board, onClose }: { board: Board; onClose(): void }) {
  const { shiftMonth, people, slots, days } = board;
  const { t } = useTranslation();
  const { confirmMonth, isSending } = useMonthWrites(shiftMonth);
  const shortSlots = days
    .flatMap((day) => listSlotCounts(slots, day))
    .filter(({ isShort }) => isShort);

  async function submit() {
    playTapHaptic();
    await confirmMonth();
    onClose();
  }

  return (
    <Sheet
      title={t('shifts.confirm.title', { month: formatMonth(shiftMonth.month) })}
      subtitle={t('shifts.confirm.message')}
      onClose={onClose}
      footer={
        <Button
          label={t('shifts.confirm.submit')}
          icon="send"
          fill
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      <Row align="stretch">
        <FigureCard
          label={t('shifts.confirm.shifts')}
          value={formatNumber(shiftMonth.shiftCount)}
        />
        <FigureCard
          label={t('shifts.confirm.people')}
          value={people.filter(({ shifts }) => shifts.length > 0).length}
        />
        <FigureCard
          label={t('shifts.confirm.hours')}
          value={formatNumber(Math.round(sumMinutes(people) / 60))}
        />
      </Row>
      {shortSlots.length === 0 ? (
        <Banner tone="success" message={t('shifts.confirm.covered')} />
      ) : (
        <>
          <Banner
            tone="warning"
            title={t('shifts.confirm.short', { count: shortSlots.length })}
            message={t('shifts.confirm.shortMessage')}
          />
          <ExpandableList
            items={shortSlots}
            initialCount={6}
            renderItem={({ date, slot, assignedCount, requiredCount }) => (
              <Row key={`${date} ${slot.name}`}>
                <Text fill>{joinDetails(formatDate(date, 'withWeekday'), slot.name)}</Text>
                <Badge
                  label={t('shifts.countOf', { part: assignedCount, total: requiredCount })}
                  tone="warning"
                />
              </Row>
            )}
          />
        </>
      )}
    </Sheet>
  );
}
