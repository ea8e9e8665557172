import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A caption, a badge or a link button. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="section" fill>
        {title}
      </Text>
      {trailing && <Row style={styles.trailing}>{trailing}</Row>}
    </Row>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <Column>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 8 },
  // Lets a 44 pt link button overhang the title's line, so that every header has the same height.
  trailing: { marginVertical: -10 },
});
