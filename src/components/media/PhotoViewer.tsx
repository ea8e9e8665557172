import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { createThemedStyles } from '@/theme/useColors';
import { MediaButton, MediaModal } from './MediaModal';
import { Photo } from './Photo';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  paths: string[];
  initialIndex?: number;
  onClose(): void;
}

/** Shows photos full screen while it is mounted. */
export function PhotoViewer({ paths, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const path = paths[index];
  const hasSeveral = paths.length > 1;
  const title = hasSeveral
    ? t('media.photoPosition', { position: index + 1, total: paths.length })
    : t('media.photo');

  function moveBy(step: number) {
    if (paths[index + step]) setIndex(index + step);
  }

  return (
    <MediaModal
      title={title}
      onClose={onClose}
      footer={
        hasSeveral && (
          <Row gap={32} justify="center">
            <MediaButton
              icon="chevron-left"
              label={t('media.previousPhoto')}
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <MediaButton
              icon="chevron-right"
              label={t('media.nextPhoto')}
              isDisabled={index === paths.length - 1}
              onPress={() => moveBy(1)}
            />
          </Row>
        )
      }
    >
      {path && (
        <ZoomableView key={path} onSwipe={moveBy}>
          <Photo path={path} label={title} size="full" contentFit="contain" style={styles.photo} />
        </ZoomableView>
      )}
    </MediaModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.mediaDark },
}));
