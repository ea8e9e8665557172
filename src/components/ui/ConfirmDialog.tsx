import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog(props: ConfirmOptions & { onClose(isConfirmed: boolean): void }) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingVertical = GUTTER + Math.max(insets.top, insets.bottom);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose(false)}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.content, { paddingVertical }]}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <Column testID="confirm-dialog" gap={8} style={styles.dialog}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          <Column gap={8} style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onClose(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => onClose(false)}
            />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: GUTTER,
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
  actions: { marginTop: 12 },
}));
