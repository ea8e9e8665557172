import { StyleSheet } from 'react-native';
import { useReportEmptyList } from '@/contexts/PaneContext';
import type { Tone } from '@/theme/colors';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** A centered heading with its explanation. A screen reader announces changes to it. */
export function StateMessage({ title, message }: Pick<EmptyStateProps, 'title' | 'message'>) {
  return (
    <Column gap={4} aria-live="polite" style={styles.text}>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps) {
  useReportEmptyList(true);
  return (
    <Column gap={16} align="center" justify="center" style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} isRound />
      <StateMessage title={title} message={message} />
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 16, paddingVertical: 40 },
  text: { maxWidth: 340 },
});
