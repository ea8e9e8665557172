import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaButton, MediaModal } from '@/components/media/MediaModal';
import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { playTapHaptic } from '@/utils/haptics';
import type { CameraProps } from './MediaServices';

export function DeviceCamera({ onCapture, onClose }: CameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function capturePhoto() {
    playTapHaptic();
    setIsReady(false);
    const picture = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    setIsReady(true);
    setHasFailed(!picture);
    if (picture) onCapture(picture.uri);
  }

  return (
    <MediaModal
      title={t('media.takePhoto')}
      onClose={onClose}
      footer={
        <Column gap={16}>
          {hasFailed && <Banner tone="danger" message={t('media.cameraFailed')} />}
          <Row justify="space-evenly">
            <View style={styles.spacer} />
            <Touchable
              aria-label={t('media.shutter')}
              disabled={!isReady}
              style={[styles.shutterRing, !isReady && styles.disabled]}
              onPress={capturePhoto}
            >
              <View style={styles.shutter} />
            </Touchable>
            <MediaButton
              icon="refresh-cw"
              label={t('media.switchCamera')}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </Row>
        </Column>
      }
    >
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing={facing}
        flash="auto"
        onCameraReady={() => setIsReady(true)}
        onMountError={() => setHasFailed(true)}
      />
    </MediaModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  spacer: { width: TOUCH_TARGET },
  shutterRing: {
    padding: 4,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.mediaLight,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: radius.round,
    backgroundColor: colors.mediaLight,
  },
  disabled: { opacity: 0.45 },
}));
