import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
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
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is outside the app's gesture root on Android, and covers the bar that consumes the top inset. */}
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.root}>
            <Row style={styles.bar}>
              <Text role="heading" variant="section" color="onPrimary" fill>
                {title}
              </Text>
              <MediaButton icon="x" label={t('common.close')} onPress={onClose} />
            </Row>
            <View style={styles.content}>{children}</View>
            <View style={styles.bar}>{footer}</View>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.mediaDark },
  bar: { paddingHorizontal: GUTTER, paddingVertical: 16 },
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
