import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose(false)}
    >
      <View style={styles.scrim}>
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
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    backgroundColor: colors.scrim,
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
