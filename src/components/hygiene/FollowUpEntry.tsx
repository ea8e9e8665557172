import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles } from '@/theme/useColors';
import { joinDetails } from '@/utils/format';

const markers = {
  reported: { name: 'flag', tone: 'danger' },
  noted: { name: 'message-square', tone: 'info' },
  resolved: { name: 'check', tone: 'success' },
  reopened: { name: 'rotate-ccw', tone: 'warning' },
} as const;

interface FollowUpEntryProps {
  action: Schemas['HygieneFollowUp']['action'];
  caption: string;
  note?: string;
  temperature?: string;
  photoPath?: string | null;
  /** The last entry draws no line down to a next one. */
  isLast: boolean;
}

/** One step of a flag's timeline. */
export function FollowUpEntry(props: FollowUpEntryProps) {
  const { action, caption, note, temperature, photoPath, isLast } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  return (
    <Row gap={12} align="stretch">
      <Column gap={0} align="center">
        <IconTile {...markers[action]} size={32} isRound />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column gap={6} fill style={!isLast && styles.spaced}>
        <Column gap={0}>
          <Text variant="label">
            {joinDetails(t(`hygiene.flags.events.${action}`), temperature)}
          </Text>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </Column>
        {note ? <Text selectable>{note}</Text> : null}
        {photoPath && (
          <Touchable
            aria-label={t('media.viewPhoto', { position: 1 })}
            style={styles.photo}
            onPress={() => setIsViewingPhoto(true)}
          >
            <Photo path={photoPath} style={styles.photo} />
          </Touchable>
        )}
      </Column>
      {photoPath && isViewingPhoto && (
        <PhotoViewer paths={[photoPath]} onClose={() => setIsViewingPhoto(false)} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flex: 1, width: 2, marginVertical: 4, backgroundColor: colors.divider },
  spaced: { paddingBottom: 16 },
  photo: { width: 128, height: 96 },
}));
