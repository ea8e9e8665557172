import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';

export function GroupHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" color="secondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 8, marginLeft: 4 } });
