import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { TOUCH_TARGET } from '@/theme/metrics';
import { playTapHaptic } from '@/utils/haptics';
import { Icon } from './Icon';

const GAP = 8;

interface DraggableListProps<Item> {
  items: readonly Item[];
  /** The row must render `handle`, by which it is dragged. */
  renderItem(item: Item, index: number, handle: ReactElement): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

interface DraggableRowProps {
  isDragged: boolean;
  /** How far the row moves aside for the dragged one. */
  shift: number;
  renderContent(handle: ReactElement): ReactNode;
  onMeasure(height: number): void;
  onDrag(distance: number): void;
  onRelease(distance: number): void;
}

/** A row passes its neighbor once it has moved half of that neighbor's height. */
function getDropIndex(rowHeights: number[], fromIndex: number, distance: number): number {
  const direction = Math.sign(distance);
  let index = fromIndex;
  let remainingDistance = Math.abs(distance);
  while (remainingDistance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    remainingDistance -= rowHeights[index] ?? 0;
  }
  return index;
}

function DraggableRow({
  isDragged,
  shift,
  renderContent,
  onMeasure,
  onDrag,
  onRelease,
}: DraggableRowProps) {
  const dragDistance = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragDistance.get() + shift }],
  }));
  // The small offset activates the drag before the surrounding scroll view can claim the touch.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-2, 2])
    .onStart(playTapHaptic)
    .onUpdate(({ translationY }) => {
      dragDistance.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isCompleted) => {
      dragDistance.set(0);
      onRelease(isCompleted ? translationY : 0);
    });

  return (
    <Animated.View
      style={[animatedStyle, isDragged && styles.dragged]}
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
    >
      {renderContent(
        <GestureDetector gesture={pan}>
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="menu" size={18} />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

/** Dragging is not accessible to every user, so the screen must also offer `ReorderButtons`. */
export function DraggableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: DraggableListProps<Item>) {
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number }>();
  const rowHeights = items.map(({ id }) => (heightsById[id] ?? 0) + GAP);

  function getShift(index: number): number {
    if (!drag) return 0;
    const draggedHeight = rowHeights[drag.fromIndex] ?? 0;
    if (index > drag.fromIndex && index <= drag.toIndex) return -draggedHeight;
    return index < drag.fromIndex && index >= drag.toIndex ? draggedHeight : 0;
  }

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <DraggableRow
          key={item.id}
          isDragged={index === drag?.fromIndex}
          shift={getShift(index)}
          renderContent={(handle) => renderItem(item, index, handle)}
          onMeasure={(height) => setHeightsById((heights) => ({ ...heights, [item.id]: height }))}
          onDrag={(distance) => {
            const toIndex = getDropIndex(rowHeights, index, distance);
            if (toIndex !== drag?.toIndex) setDrag({ fromIndex: index, toIndex });
          }}
          onRelease={(distance) => {
            const toIndex = getDropIndex(rowHeights, index, distance);
            setDrag(undefined);
            if (toIndex !== index) onMove(index, toIndex);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  dragged: { zIndex: 1, opacity: 0.92 },
  handle: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
