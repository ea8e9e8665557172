import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface CheckboxCardProps {
  title: string;
  description: string;
  isChecked: boolean;
  /** A button beside the checkbox's own target. */
  action?: ReactNode;
  onToggle(): void;
}

/** A person in a list from which several are chosen. Children are badges. */
export function CheckboxCard(props: PropsWithChildren<CheckboxCardProps>) {
  const { title, description, isChecked, action, onToggle, children } = props;
  return (
    <Card isSelected={isChecked} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        style={styles.target}
        onPress={() => onToggle()}
      >
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          size={22}
          color={isChecked ? 'accent' : 'secondary'}
        />
        <Column gap={2} fill>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
          <Row wrap gap={6} style={styles.badges}>
            {children}
          </Row>
        </Column>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 4 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    paddingLeft: 16,
  },
  badges: { marginTop: 4 },
});
