import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';

/** A line of badges in an `ItemCard`, aligned with the text beside its avatar. */
export function CardDetails({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.details}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { marginLeft: 52, marginTop: -4 } });
