import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon, type IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Omit it for a chip that is a plain action. */
  isSelected?: boolean;
  icon?: IconName;
  hasMenu?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

export function Chip({ label, isSelected, icon, hasMenu, accessibilityLabel, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'info' : 'secondary';
  const isToggle = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isToggle ? isSelected : undefined}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Undefined means no filter. */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selected?.label ?? label}
        isSelected={selected !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.tones.info.edge, backgroundColor: colors.tones.info.fill },
  // Reaches into the gutters, so that chips scroll out at the pane's edge.
  row: { flexGrow: 0, marginHorizontal: -16, marginVertical: -4 },
  rowContent: { gap: 8, paddingHorizontal: 16 },
}));
