import { use, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PaneContext } from '@/contexts/PaneContext';
import type { Tone } from '@/theme/colors';

/** The centered column of the screens that come before sign-in. */
export function AuthScreen({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { onBack } = use(PaneContext);
  const backButton = onBack && (
    <View style={styles.back}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
    </View>
  );
  return (
    <Screen maxWidth={420} header={backButton}>
      <Column gap={16} justify="center" style={[styles.content, onBack && styles.belowHeader]}>
        {children}
      </Column>
    </Screen>
  );
}

export interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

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
  back: { marginLeft: -12 },
  content: { flexGrow: 1 },
  belowHeader: { paddingBottom: 44 },
  introduction: { marginBottom: 8 },
  text: { alignSelf: 'stretch' },
});
