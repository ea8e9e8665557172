import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, DueBadge, PendingBadge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns, COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/FeedbackContext';
import { usePreferenceEditor } from '@/hooks/shifts/useShiftPreference';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { TWO_PANE_MIN_WIDTH } from '@/theme/metrics';
import { getWeekday, listDatesOfMonth } from '@/utils/dates';
import { formatDate, formatMonth, joinDetails } from '@/utils/format';
import { playTapHaptic } from '@/utils/haptics';
import { getAvailableRange, type DayPreference } from '@/utils/shifts';
import { AnswerBar } from './AnswerBar';
import { AvailableHoursSheet } from './AvailableHoursSheet';
import { PreferenceCalendar } from './PreferenceCalendar';
import { PreferenceGuide } from './PreferenceGuide';
import { PreferenceTotals } from './PreferenceTotals';

interface PreferenceEditorProps {
  preference: Schemas['ShiftPreference'];
  onRefresh(): Promise<unknown>;
}

export function PreferenceEditor({ preference, onRefresh }: PreferenceEditorProps) {
  const { month, status, prefDeadline, submittedAt, weeklyPattern } = preference;
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  const isWide = useIsWide();
  const { days, isEditable, hasDraft, isPending, isSending, setAnswers, submitPreference } =
    usePreferenceEditor(preference);
  const [selectedDates, setSelectedDates] = useState<string[]>([]);
  const [isChoosingHours, setIsChoosingHours] = useState(false);

  const dates = listDatesOfMonth(month);
  const blankDates = dates.filter((date) => !days[date]);
  const getPatternAnswer = (date: string) => weeklyPattern[getWeekday(date)] ?? undefined;

  /** Deselects `toggledDates` if all of them are selected, and selects them otherwise. */
  function toggleDates(toggledDates: string[]) {
    const otherDates = selectedDates.filter((date) => !toggledDates.includes(date));
    const isAllSelected = toggledDates.every((date) => selectedDates.includes(date));
    setSelectedDates(isAllSelected ? otherDates : [...otherDates, ...toggledDates]);
  }

  function answerSelectedDates(answer: DayPreference | undefined) {
    playTapHaptic();
    setAnswers(selectedDates, () => answer);
    setSelectedDates([]);
    setIsChoosingHours(false);
  }

  function applyPattern() {
    setAnswers(blankDates, getPatternAnswer);
    showToast(t('shifts.preferences.patternApplied'));
  }

  function renderBadge() {
    if (!isEditable) return <Badge label={t('shifts.mine.closed')} icon="lock" />;
    if (hasDraft) return <Badge label={t('shifts.preferences.unsentChanges')} tone="warning" />;
    if (isPending) return <PendingBadge />;
    if (submittedAt)
      return <Badge label={t('shifts.mine.submitted')} tone="success" icon="check" />;
    return <DueBadge dueDate={prefDeadline} today={today} />;
  }

  const guide = (
    <>
      {status === 'collecting' ? (
        <PreferenceGuide
          dayCount={dates.length}
          blankCount={blankDates.length}
          onApplyPattern={blankDates.some(getPatternAnswer) ? applyPattern : undefined}
          onSelectBlank={() => setSelectedDates(blankDates)}
        />
      ) : (
        <Banner
          icon="lock"
          title={t('shifts.preferences.closedTitle')}
          message={t(`shifts.preferences.closed.${status}`, { date: formatDate(prefDeadline) })}
        />
      )}
      {!isEditable && hasDraft && (
        <Banner tone="warning" message={t('shifts.preferences.unsentAtClose')} />
      )}
      {isWide && <PreferenceTotals answers={Object.values(days)} />}
    </>
  );

  const calendar = (
    <>
      <PreferenceCalendar
        month={month}
        days={days}
        selectedDates={isEditable ? selectedDates : []}
        isEditable={isEditable}
        onToggleDates={toggleDates}
      />
      {blankDates.length > 0 && <Hint message={t('shifts.preferences.blankHint')} />}
    </>
  );

  const footer =
    selectedDates.length > 0 ? (
      <AnswerBar
        selectedCount={selectedDates.length}
        onChoose={(kind) =>
          kind === 'available' ? setIsChoosingHours(true) : answerSelectedDates({ kind })
        }
        onClear={
          selectedDates.some((date) => days[date])
            ? () => answerSelectedDates(undefined)
            : undefined
        }
        onDeselect={() => setSelectedDates([])}
      />
    ) : (
      <Button
        label={t(submittedAt ? 'shifts.preferences.resubmit' : 'shifts.preferences.submit')}
        fill={!isWide}
        isDisabled={!hasDraft}
        isLoading={isSending}
        onPress={() => {
          playTapHaptic();
          void submitPreference();
        }}
      />
    );

  return (
    <Screen
      title={formatMonth(month)}
      subtitle={joinDetails(
        t('shifts.preferences.title'),
        t('shifts.preferences.due', { date: formatDate(prefDeadline) }),
      )}
      actions={renderBadge()}
      footer={isEditable && footer}
      maxWidth={COLUMNS_MAX_WIDTH}
      onRefresh={onRefresh}
    >
      <Columns minWidth={TWO_PANE_MIN_WIDTH} first={guide} second={calendar} ratio={0.55} />
      {isChoosingHours && (
        <AvailableHoursSheet
          selectedCount={selectedDates.length}
          slots={preference.slots}
          initialRange={[...selectedDates, ...dates]
            .map((date) => getAvailableRange(days[date]))
            .find(Boolean)}
          onChoose={(range) => answerSelectedDates({ kind: 'available', ...range })}
          onClose={() => setIsChoosingHours(false)}
        />
      )}
    </Screen>
  );
}
