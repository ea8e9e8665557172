import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlatform } from '@/contexts/PlatformContext';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { PermissionBanner } from './PermissionBanner';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { PickerTile } from './PickerTile';

const TILE_SIZE = 80;

interface AddTileProps {
  icon: IconName;
  text: string;
  label: string;
  onPress(): void;
}

function AddTile({ icon, text, label, onPress }: AddTileProps) {
  const styles = useStyles();
  return (
    <PickerTile aria-label={label} style={styles.addTile} onPress={() => onPress()}>
      <Icon name={icon} size={22} color="accent" />
      <Text variant="caption" color="accent">
        {text}
      </Text>
    </PickerTile>
  );
}

interface PhotoFieldProps extends FieldProps {
  /** Storage paths. Pass them to the write as `photoPaths`, which uploads the new ones. */
  value: string[];
  maxCount: number;
  onChange(paths: string[]): void;
  /** Chosen photos reach `value` only once they are resized, so a form must not be sent meanwhile. */
  onSavingChange?(isSaving: boolean): void;
}

/** Attaches photos from the camera or the library. It needs neither a connection nor a session. */
export function PhotoField(props: PhotoFieldProps) {
  const { value, maxCount, onChange, onSavingChange, error, ...fieldProps } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { Camera } = usePlatform().photos;
  const picker = usePhotoPicker({
    onAdd: (paths) => onChange([...value, ...paths]),
    onSavingChange,
  });
  const [viewedIndex, setViewedIndex] = useState<number>();

  return (
    <Field {...fieldProps} error={picker.hasFailed ? t('media.photoFailed') : error}>
      <Row wrap gap={10} align="stretch">
        {value.map((path, index) => (
          <View key={path}>
            <Touchable
              aria-label={t('media.viewPhoto', { position: index + 1 })}
              onPress={() => setViewedIndex(index)}
            >
              <Photo path={path} style={styles.photo} />
            </Touchable>
            <Touchable
              aria-label={t('media.removePhoto', { position: index + 1 })}
              disabled={picker.isSaving}
              style={styles.removeTarget}
              onPress={() => onChange(value.filter((other) => other !== path))}
            >
              <View style={styles.removeIcon}>
                <Icon name="x" size={14} color="onPrimary" />
              </View>
            </Touchable>
          </View>
        ))}
        {picker.isSaving && (
          <View style={[styles.photo, styles.placeholder]}>
            <ActivityIndicator aria-label={t('media.preparingPhoto')} color={colors.accent} />
          </View>
        )}
        {!picker.isSaving && value.length < maxCount && (
          <>
            <AddTile
              icon="camera"
              text={t('media.camera')}
              label={t('media.openCamera')}
              onPress={picker.openCamera}
            />
            <AddTile
              icon="image"
              text={t('media.library')}
              label={t('media.openLibrary')}
              onPress={() => picker.openLibrary(maxCount - value.length)}
            />
          </>
        )}
      </Row>
      {picker.refusedOrigin && (
        <PermissionBanner message={t(`media.permissionRefused.${picker.refusedOrigin}`)}>
          <Button
            isCompact
            variant="secondary"
            label={t('media.continueWithoutPhoto')}
            onPress={picker.dismissRefusal}
          />
        </PermissionBanner>
      )}
      {picker.isCameraOpen && (
        <Camera onCapture={picker.addCapturedPhoto} onClose={picker.closeCamera} />
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer
          paths={value}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.card },
  addTile: { minWidth: TILE_SIZE, minHeight: TILE_SIZE, padding: 8 },
  placeholder: { justifyContent: 'center', backgroundColor: colors.inset },
  removeTarget: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 5, borderRadius: radius.round, backgroundColor: colors.scrim },
}));
