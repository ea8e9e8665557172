import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/ui/Layout';
import { GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** Puts an optional bar above every screen. The bar then covers the top inset in their place. */
export function TopBarLayout({ bar, children }: PropsWithChildren<{ bar: ReactNode }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBar = Boolean(bar);
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  return (
    <View style={styles.layout}>
      {hasBar && (
        <Row
          gap={12}
          style={[
            styles.bar,
            {
              paddingTop: insets.top + 6,
              paddingLeft: insets.left + GUTTER,
              paddingRight: insets.right + GUTTER,
            },
          ]}
        >
          {bar}
        </Row>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  bar: {
    minHeight: 56,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
