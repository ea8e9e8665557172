import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A rounded group of rows, with a divider between its direct children. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  return (
    <Column gap={8}>
      {title ? (
        <Text role="heading" variant="overline" color="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        <View style={styles.rows}>
          {Children.map(children, (child) => child && <View style={styles.divider}>{child}</View>)}
        </View>
      </View>
    </Column>
  );
}

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, such as with an avatar. */
  leading?: ReactNode;
  /** Must not be pressable if the row is. */
  trailing?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** For a row that acts at once instead of opening a screen. */
  hidesChevron?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    description,
    icon,
    tone,
    leading,
    trailing,
    isSelected,
    isDisabled,
    hidesChevron,
    onPress,
  } = props;
  const styles = useStyles();
  const rowStyle = [styles.row, isSelected && styles.selected, isDisabled && styles.disabled];
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap={2} fill>
        <Text variant="cardTitle" style={styles.rowTitle}>
          {title}
        </Text>
        {description ? <Text color="secondary">{description}</Text> : null}
      </Column>
      {trailing}
      {onPress && !hidesChevron && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} style={rowStyle} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const trackColor = { true: colors.primary, false: colors.tones.neutral.edge };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginTop: 8, marginLeft: 4 },
  group: {
    overflow: 'hidden',
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  // Pulls the first row's divider under the group's border.
  rows: { marginTop: -1 },
  divider: { borderTopWidth: 1, borderColor: colors.divider },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  rowTitle: { fontWeight: '500' },
  selected: { backgroundColor: colors.selected },
  disabled: { opacity: 0.45 },
}));
