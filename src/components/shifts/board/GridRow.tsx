import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/theme/useColors';
import { listDatesOfMonth } from '@/utils/dates';
import type { BoardPerson, ShiftTarget } from '@/utils/shiftBoard';
import { formatHours } from '@/utils/shifts';
import { GridCell } from './GridCell';
import { GRID_FONT_SCALE } from './gridLayout';
import { PinnedCell } from './PinnedCell';
import { getPersonMark } from './shiftMarks';

interface GridRowProps {
  person: BoardPerson;
  month: string;
  onOpenShift(target: ShiftTarget): void;
}

/** Memoized: the query cache keeps an unchanged person's identity, so one change re-renders one row. */
export const GridRow = memo(function GridRow({ person, month, onOpenShift }: GridRowProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const mark = getPersonMark(person);
  return (
    <View style={styles.row}>
      <PinnedCell>
        <Row>
          {isWide && <Avatar name={person.displayName} size={32} />}
          <Column gap={0} fill>
            <Text
              variant="label"
              numberOfLines={mark ? 1 : 2}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {person.displayName}
            </Text>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={GRID_FONT_SCALE}>
              {formatHours(person.minuteCount)}
            </Text>
            {mark && (
              <Text variant="caption" color={mark.tone} maxFontSizeMultiplier={GRID_FONT_SCALE}>
                {mark.label}
              </Text>
            )}
          </Column>
        </Row>
      </PinnedCell>
      {listDatesOfMonth(month).map((date) => (
        <GridCell key={date} person={person} date={date} onOpenShift={onOpenShift} />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 65, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
}));
