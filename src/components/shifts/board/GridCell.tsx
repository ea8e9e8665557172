import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { getWeekday } from '@/utils/dates';
import { formatDate, joinDetails } from '@/utils/format';
import {
  getPreference,
  listShiftsOn,
  type Assignment,
  type BoardPerson,
  type ShiftTarget,
} from '@/utils/shiftBoard';
import {
  describePreference,
  formatTimeRange,
  getAvailableRange,
  type DayPreference,
} from '@/utils/shifts';
import { preferenceStyles } from '../preferenceStyles';
import { DAY_COLUMN_WIDTH, GRID_FONT_SCALE } from './gridLayout';
import { listShiftMarks } from './shiftMarks';

const lineProps = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: GRID_FONT_SCALE,
} as const;

/** Shows the day's first shift, and the marks of all of them. */
function ShiftBlock({
  person,
  shift,
  otherShifts,
}: Assignment & { otherShifts: Assignment['shift'][] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const marks = [shift, ...otherShifts].flatMap((each) => listShiftMarks({ person, shift: each }));
  const tone = marks.find((mark) => mark.tone !== 'neutral')?.tone;
  const color = tone ?? 'onPrimary';
  const pendingMark = marks.find(({ icon }) => icon === 'clock');
  return (
    <View
      style={[
        styles.block,
        styles.shift,
        tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].edge },
      ]}
    >
      <Text
        {...lineProps}
        color={color}
        style={[styles.times, shift.pending === 'removal' && styles.removed]}
      >
        {formatTimeRange(shift)}
      </Text>
      <Row gap={3}>
        <Text {...lineProps} color={color} fill>
          {pendingMark?.label ?? shift.position}
        </Text>
        {otherShifts.length > 0 && (
          <Text {...lineProps} color={color}>
            {t('shifts.board.moreShifts', { count: otherShifts.length })}
          </Text>
        )}
        {[...new Set(marks.map(({ icon }) => icon))].map((icon) => (
          <Icon key={icon} name={icon} size={12} color={color} />
        ))}
      </Row>
    </View>
  );
}

function PreferenceBlock({ preference }: { preference: DayPreference | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!preference) return <View style={[styles.block, styles.empty]} />;
  const { tone, icon } = preferenceStyles[preference.kind];
  const range = getAvailableRange(preference);
  return (
    <View style={[styles.block, styles.empty, styles[preference.kind]]}>
      <Icon name={icon} size={14} color={tone} />
      <Text {...lineProps} color={tone}>
        {range ? formatTimeRange(range) : t(`shifts.board.shortKinds.${preference.kind}`)}
      </Text>
    </View>
  );
}

interface GridCellProps {
  person: BoardPerson;
  date: string;
  onOpenShift(target: ShiftTarget): void;
}

export function GridCell({ person, date, onOpenShift }: GridCellProps) {
  const styles = useStyles();
  const preference = getPreference(person, date);
  const shifts = person.shifts.filter((shift) => shift.date === date);
  const [firstShift, ...otherShifts] = shifts;
  const [editableShift] = listShiftsOn(person, date);
  const details = joinDetails(
    ...shifts.flatMap((shift) => [
      formatTimeRange(shift),
      shift.position,
      ...listShiftMarks({ person, shift }).map(({ label }) => label),
    ]),
    describePreference(preference),
  );
  const isAssignable = person.membership === 'member';

  return (
    <Touchable
      aria-label={`${person.displayName}, ${formatDate(date, 'long')}: ${details}`}
      disabled={!editableShift && !isAssignable}
      style={[styles.cell, getWeekday(date) === 1 && styles.weekStart]}
      onPress={() => onOpenShift({ userId: person.id, date, shiftId: editableShift?.id })}
    >
      {firstShift ? (
        <ShiftBlock person={person} shift={firstShift} otherShifts={otherShifts} />
      ) : (
        isAssignable && <PreferenceBlock preference={preference} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { width: DAY_COLUMN_WIDTH, paddingHorizontal: 3, paddingVertical: 5 },
  weekStart: { paddingLeft: 2, borderLeftWidth: 1, borderColor: colors.divider },
  block: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderRadius: radius.inset,
  },
  shift: { paddingHorizontal: 6, borderColor: colors.primary, backgroundColor: colors.primary },
  times: { fontWeight: '700' },
  removed: { textDecorationLine: 'line-through' },
  empty: { alignItems: 'center', borderStyle: 'dashed', borderColor: colors.tones.neutral.edge },
  available: { borderColor: colors.tones.success.edge },
  off: { borderColor: colors.tones.warning.edge },
  unavailable: { borderColor: colors.inset, borderStyle: 'solid', backgroundColor: colors.inset },
}));
