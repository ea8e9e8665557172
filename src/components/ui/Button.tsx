import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { resolveContentColor, Text, type ContentColor } from './Text';
import { Touchable } from './Touchable';

const contentColors = {
  primary: 'onPrimary',
  secondary: 'primary',
  tinted: 'info',
  destructive: 'onPrimary',
  link: 'accent',
} satisfies Record<string, ContentColor>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof contentColors;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For an action that is never queued. Offline, the button is disabled and says why. */
  needsConnection?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    trailingIcon,
    isCompact,
    isLoading,
    fill,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const lacksConnection = !useIsOnline() && props.needsConnection;
  const isDisabled = props.isDisabled || lacksConnection;
  const color = contentColors[variant];
  const leadingIcon = lacksConnection ? 'wifi-off' : icon;
  const isSmall = isCompact || variant === 'link';

  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        fill && styles.fill,
        isDisabled && styles.disabled,
      ]}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={resolveContentColor(colors, color)} />
      ) : (
        leadingIcon && <Icon name={leadingIcon} size={18} color={color} />
      )}
      <Text variant={isSmall ? 'label' : 'cardTitle'} color={color} align="center">
        {lacksConnection ? t('common.needsConnection') : label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'secondary' | 'primary';
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.iconButton,
        variant !== 'plain' && styles[variant],
        isDisabled && styles.disabled,
      ]}
      onPress={() => onPress()}
    >
      <View>
        <Icon
          name={icon}
          size={variant === 'secondary' ? 20 : 22}
          color={variant === 'primary' ? 'onPrimary' : 'primary'}
        />
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 14 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset },
  tinted: { backgroundColor: colors.tones.info.fill },
  destructive: { backgroundColor: colors.destructive },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 0, gap: 6 },
  fill: { flex: 1, paddingHorizontal: 10 },
  disabled: { opacity: 0.45 },
}));
