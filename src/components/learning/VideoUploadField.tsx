import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PermissionBanner } from '@/components/media/PermissionBanner';
import { PickerTile } from '@/components/media/PickerTile';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { VideoUpload } from '@/hooks/media/useVideoUpload';
import { useIsOnline } from '@/hooks/useIsOnline';
import { UploadProgressCard } from './UploadProgressCard';

interface VideoUploadFieldProps {
  upload: VideoUpload;
  /** Of the file that is already on the server, if there is one. */
  uploadedFileName: string | undefined;
  error: string | undefined;
  onRemove(): void;
}

export function VideoUploadField({
  upload,
  uploadedFileName,
  error,
  onRemove,
}: VideoUploadFieldProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state } = upload;
  const retryableVideo = state.status === 'failed' && state.video;

  function renderFile() {
    if (state.status === 'uploading') {
      const { video, fraction } = state;
      return (
        <UploadProgressCard video={video} fraction={fraction} onCancel={upload.cancelUpload} />
      );
    }
    if (state.status === 'picking') {
      return (
        <ItemCard
          title={t('learning.upload.preparing')}
          leading={<IconTile name="film" />}
          trailing={<ActivityIndicator aria-hidden />}
        />
      );
    }
    if (uploadedFileName !== undefined) {
      return (
        <ItemCard
          title={uploadedFileName}
          description={t('learning.upload.done')}
          leading={<IconTile name="check" tone="success" />}
          trailing={
            <IconButton icon="trash-2" label={t('learning.upload.remove')} onPress={onRemove} />
          }
        />
      );
    }
    return (
      <PickerTile disabled={!isOnline} style={styles.picker} onPress={upload.pickVideo}>
        <IconTile
          name={isOnline ? 'upload-cloud' : 'wifi-off'}
          tone={isOnline ? 'info' : 'neutral'}
          size={48}
          isRound
        />
        <Text variant="cardTitle" color={isOnline ? 'accent' : 'secondary'}>
          {t(isOnline ? 'learning.upload.choose' : 'common.needsConnection')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('learning.upload.limits')}
        </Text>
      </PickerTile>
    );
  }

  return (
    <Field label={t('learning.videos.video')} error={state.status === 'idle' ? error : undefined}>
      {renderFile()}
      {state.status === 'failed' && (
        <Banner tone="danger" message={state.message}>
          {retryableVideo && (
            <Button
              isCompact
              needsConnection
              variant="secondary"
              label={t('common.retry')}
              onPress={() => upload.uploadVideo(retryableVideo)}
            />
          )}
        </Banner>
      )}
      {state.status === 'permissionRefused' && (
        <PermissionBanner message={t('learning.upload.permissionRefused')} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { padding: 20 } });
