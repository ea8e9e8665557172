import { use, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { PaneContext } from '@/contexts/PaneContext';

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

const styles = StyleSheet.create({
  back: { marginLeft: -12 },
  content: { flexGrow: 1 },
  belowHeader: { paddingBottom: 44 },
});
