import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '@/contexts/useRequiredContext';

const TOP_MARGIN = 24;

interface SheetHost {
  /** Undefined until the first layout. */
  maxHeight: number | undefined;
  /** The sheets that are on screen, from the lowest to the topmost. */
  presentedIds: string[];
  setPresented(id: string, isPresented: boolean): void;
}

const SheetHostContext = createContext<SheetHost | undefined>(undefined);

export function useSheetHost(): SheetHost {
  return useRequiredContext(SheetHostContext, 'SheetHostContext');
}

/** Renders every `Sheet` above its children. */
export function SheetProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState<number>();
  const [presentedIds, setPresentedIds] = useState<string[]>([]);
  const maxHeight = height ? height - insets.top - TOP_MARGIN : undefined;
  const setPresented = useCallback((id: string, isPresented: boolean) => {
    setPresentedIds((ids) => {
      const otherIds = ids.filter((other) => other !== id);
      return isPresented ? [...otherIds, id] : otherIds;
    });
  }, []);
  const host = useMemo(
    () => ({ maxHeight, presentedIds, setPresented }),
    [maxHeight, presentedIds, setPresented],
  );

  return (
    <SheetHostContext value={host}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          // Android has no `accessibilityViewIsModal`, so the content behind a sheet must hide itself from TalkBack.
          importantForAccessibility={presentedIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
