import { StyleSheet } from 'react-native';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';

export interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centered icon, title and message that open a screen with a single task. */
export function Introduction({ icon, tone, title, message }: IntroductionProps) {
  return (
    <Column gap={16} align="center" style={styles.introduction}>
      <IconTile name={icon} tone={tone} size={64} isRound />
      <Column gap={6} style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="reading" color="secondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: 8 },
  text: { alignSelf: 'stretch' },
});
