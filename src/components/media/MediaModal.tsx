import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

interface MediaButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function MediaButton({ icon, label, isDisabled, onPress }: MediaButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} color="onPrimary" />
    </Touchable>
  );
}

interface MediaModalProps {
  title: string;
  footer?: ReactNode;
  onClose(): void;
}

/** The black, full-screen frame of the camera and the photo viewer. It is open while it is mounted. */
export function MediaModal({
  title,
  footer,
  onClose,
  children,
}: PropsWithChildren<MediaModalProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = GUTTER + Math.max(insets.left, insets.right);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={[styles.bar, { paddingHorizontal }]}>
          <Text role="heading" variant="section" color="onPrimary" fill>
            {title}
          </Text>
          <MediaButton icon="x" label={t('common.close')} onPress={onClose} />
        </Row>
        <View style={styles.content}>{children}</View>
        <View style={[styles.bar, { paddingHorizontal }]}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.mediaDark },
  bar: { paddingVertical: 16 },
  content: { flex: 1, overflow: 'hidden' },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onPrimaryFill,
  },
  disabled: { opacity: 0.35 },
}));
