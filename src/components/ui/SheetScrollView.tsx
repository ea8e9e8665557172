import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren } from 'react';
import { TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/metrics';

/** Leaves room for the hint or error below the focused input. */
const INPUT_MARGIN = 32;

interface SheetScrollViewProps {
  /** The height at which the sheet stops growing and its content scrolls. */
  maxHeight: number;
  /** True while another sheet is on top, which then owns the keyboard. */
  isCovered: boolean;
}

/**
 * Pads a sheet's content by the keyboard's height, so that the sheet grows above the keyboard. The library's own
 * keyboard handling needs its input component, and does not scroll a long form to the focused input.
 */
export function SheetScrollView({
  maxHeight,
  isCovered,
  children,
}: PropsWithChildren<SheetScrollViewProps>) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const keyboardInset = isCovered ? 0 : keyboardHeight;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput() {
    if (keyboardInset === 0 || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = y + height + INPUT_MARGIN - (maxHeight - keyboardInset);
        if (minOffset > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onContentSizeChange={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        testID="sheet-content"
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={{
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + Math.max(keyboardInset, insets.bottom),
        }}
        onFocus={scrollToFocusedInput}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
