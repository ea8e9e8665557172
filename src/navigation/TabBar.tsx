import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useTabBadgeCounts } from '@/hooks/home/useTabBadgeCounts';
import { radius, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { filterByRole, tabs } from './routes';

/** The width of the longest label at the default text size. */
const LABEL_WIDTH = 70;
/** The bar's tabs take widths in proportion to their labels, so on average each needs less than the longest. */
const MEAN_TAB_WIDTH = 58;
const RAIL_WIDTH = 92;

interface TabBarProps {
  position: 'bottom' | 'side';
  activeName: string | undefined;
  onSelect(name: string): void;
}

export function TabBar({ position, activeName, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const roleTabs = filterByRole(tabs, useCurrentUser().role);
  const badgeCounts = useTabBadgeCounts();
  const isSide = position === 'side';
  const showsLabels = isSide
    ? RAIL_WIDTH - 12 >= LABEL_WIDTH * fontScale
    : width / roleTabs.length >= MEAN_TAB_WIDTH * fontScale;

  const items = roleTabs.map(({ name, icon, labelKey }) => {
    const isActive = name === activeName;
    const activeColor = isSide ? 'info' : 'accent';
    const color = isActive ? activeColor : 'secondary';
    const badgeCount = badgeCounts[name] ?? 0;
    const label = t(labelKey);
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        aria-label={badgeCount > 0 ? t('home.tabWithTasks', { label, count: badgeCount }) : label}
        style={[
          styles.item,
          isSide ? styles.railItem : styles.barItem,
          isSide && isActive && styles.activeRailItem,
        ]}
        onPress={() => onSelect(name)}
      >
        <View>
          <Icon name={icon} size={24} color={color} />
          <CountBadge count={badgeCount} />
        </View>
        {showsLabels && (
          <Text variant="caption" color={color}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  });

  return isSide ? (
    <ScrollView
      role="tablist"
      style={styles.rail}
      contentContainerStyle={[
        styles.railContent,
        { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 6 },
      ]}
    >
      {items}
    </ScrollView>
  ) : (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {items}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  rail: {
    width: RAIL_WIDTH,
    flexGrow: 0,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  railContent: { gap: 8, padding: 6 },
  item: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  barItem: { flexGrow: 1, minHeight: TAB_BAR_HEIGHT },
  railItem: { minHeight: 64, borderRadius: radius.card },
  activeRailItem: { backgroundColor: colors.tones.info.fill },
}));
