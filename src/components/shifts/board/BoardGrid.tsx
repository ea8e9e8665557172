import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme/useColors';
import { getDayOfMonth } from '@/utils/dates';
import type { Board, BoardPerson, ShiftTarget } from '@/utils/shiftBoard';
import { GridHeader } from './GridHeader';
import { DAY_COLUMN_WIDTH, useNameColumnWidth } from './gridLayout';
import { GridRow } from './GridRow';
import { ScrollOffsetContext } from './PinnedCell';

interface BoardGridProps {
  board: Board;
  today: string;
  /** The first day in view when the grid appears. */
  initialDate: string;
  onOpenDay(date: string): void;
  /** Must keep its identity, or every row re-renders. */
  onOpenShift(target: ShiftTarget): void;
  onRefresh(): Promise<unknown>;
}

/**
 * One horizontal scroll view holds the dates above a virtualized list of rows, so the dates stay at
 * the top without any synchronizing. The names undo its offset.
 */
export function BoardGrid(props: BoardGridProps) {
  const { board, today, initialDate, onOpenDay, onOpenShift, onRefresh } = props;
  const { slots, days, people, shiftMonth } = board;
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const width = useNameColumnWidth() + days.length * DAY_COLUMN_WIDTH;

  const renderRow = useCallback<ListRenderItem<BoardPerson>>(
    ({ item }) => <GridRow person={item} month={shiftMonth.month} onOpenShift={onOpenShift} />,
    [onOpenShift, shiftMonth.month],
  );

  function scrollToInitialDate() {
    const x = (getDayOfMonth(initialDate) - 1) * DAY_COLUMN_WIDTH;
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollOffsetContext value={scrollOffset}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        style={styles.grid}
      >
        <View style={{ width }}>
          <GridHeader
            slots={slots}
            days={days}
            today={today}
            onOpenDay={onOpenDay}
            onRefresh={onRefresh}
          />
          <FlashList
            data={people}
            keyExtractor={({ id }) => id}
            renderItem={renderRow}
            drawDistance={130}
            nestedScrollEnabled
            maintainVisibleContentPosition={{ disabled: true }}
            onLoad={scrollToInitialDate}
          />
        </View>
      </Animated.ScrollView>
    </ScrollOffsetContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1, borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
}));
