import { use, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext } from '@/contexts/PaneContext';
import { SessionContext } from '@/contexts/SessionContext';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { CONTENT_MAX_WIDTH, GUTTER, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ConnectionNotice } from './ConnectionNotice';
import { Column, Row } from './Layout';
import { ScreenPaddingContext, useRefreshControl } from './screenContent';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const NARROW_PANE_WIDTH = 360;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays fixed below the header: a search field, filter chips, a stepper. */
  toolbar?: ReactNode;
  /** The main actions, laid out in a row above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself, as `QueryList` does. It then gets no padding. */
  scrolls?: boolean;
  /** Scrolls back to the top when it changes. */
  scrollKey?: string | number;
  /** The content is centered in a pane wider than this. */
  maxWidth?: number;
  onRefresh?(): Promise<unknown>;
}

/** The frame of every screen and pane. It owns the safe areas, the keyboard and the connection notice. */
export function Screen(props: PropsWithChildren<ScreenProps>) {
  const { title, subtitle, actions, header, toolbar, footer, children } = props;
  const { scrolls = true, scrollKey, maxWidth = CONTENT_MAX_WIDTH, onRefresh } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pane = use(PaneContext);
  const isSignedIn = use(SessionContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const { width, onLayout } = useMeasuredWidth();
  const [footerHeight, setFooterHeight] = useState(0);

  const gutter = width > 0 && width < NARROW_PANE_WIDTH ? 16 : GUTTER;
  const horizontal = Math.max(gutter, (width - maxWidth) / 2);
  const bottomInset = pane.isAboveTabBar ? 0 : insets.bottom;
  // The keyboard covers the tab bar and the inset, so the footer rises only by the rest of its height.
  const footerOffset = insets.bottom + (pane.isAboveTabBar ? TAB_BAR_HEIGHT : 0);
  const bottom = GUTTER + (footer ? 0 : bottomInset);
  const padding = useMemo(() => ({ horizontal, bottom }), [horizontal, bottom]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} onLayout={onLayout}>
      <Column style={[styles.top, { paddingHorizontal: horizontal }]}>
        {header ??
          (title !== undefined && (
            <ScreenHeader title={title} subtitle={subtitle} actions={actions} />
          ))}
        {isSignedIn && (pane.kind === 'single' || pane.kind === 'list') && <ConnectionNotice />}
        {toolbar}
      </Column>
      <ScreenPaddingContext value={padding}>
        {scrolls ? (
          <KeyboardAwareScrollView
            key={scrollKey}
            style={styles.body}
            contentContainerStyle={[
              styles.content,
              { paddingHorizontal: horizontal, paddingBottom: bottom },
            ]}
            bottomOffset={(footer ? footerHeight : 0) + 24}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </ScreenPaddingContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerOffset }}>
          <Row
            gap={12}
            justify="flex-end"
            style={[
              styles.footer,
              { paddingHorizontal: horizontal, paddingBottom: bottomInset + 12 },
            ]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { paddingTop: 16, paddingBottom: 10 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingTop: 4 },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
