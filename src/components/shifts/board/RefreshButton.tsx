import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { GRID_FONT_SCALE } from './gridLayout';

/** Replaces pull-to-refresh, whose spinner would be centered on the whole month's width and so out of view. */
export function RefreshButton({ onRefresh }: { onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const color = isOnline ? 'info' : 'secondary';

  function refreshBoard() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <Touchable disabled={!isOnline || isRefreshing} style={styles.button} onPress={refreshBoard}>
      {isRefreshing && isOnline ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon name="refresh-cw" size={16} color={color} />
      )}
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {t('shifts.board.refresh')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lines it up with the 32 pt dates beside it.
  button: {
    height: TOUCH_TARGET,
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  spinner: { width: 16, height: 16 },
});
