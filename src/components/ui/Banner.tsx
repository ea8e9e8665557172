import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  violet: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted notice. Children, such as a compact secondary button, go below the message. */
export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  children,
}: PropsWithChildren<BannerProps>) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap={10}
      align="flex-start"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? defaultIcons[tone]} color={tone} />
      <Column gap={2} fill>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone}>{message}</Text>
        {children ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

/** A low-emphasis line of guidance, such as who can read what the user types. */
export function Hint({ message, icon = 'info' }: { message: string; icon?: IconName }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} />
      <Text variant="caption" color="secondary" fill>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: radius.card },
  actions: { marginTop: 8 },
});
