import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Photo } from '@/components/media/Photo';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PhotoSize } from '@/hooks/media/usePhotoSource';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { formatPlaybackTime, isInProgress } from '@/utils/videos';

export function PlayMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={colors.scrim} />
        <Path d="M19 15v18l15-9z" fill={colors.mediaLight} />
      </Svg>
    </View>
  );
}

interface VideoCoverProps {
  video: Schemas['Video'];
  size?: PhotoSize;
  style?: StyleProp<ViewStyle>;
}

/** A 16:9 picture with the video's duration and progress. Children are centered on it. */
export function VideoCover({ video, size, style, children }: PropsWithChildren<VideoCoverProps>) {
  const styles = useStyles();
  const colors = useColors();
  const { coverPath, durationSec, progress } = video;
  return (
    <View style={[styles.cover, style]}>
      <LinearGradient
        colors={[colors.tones.info.edge, colors.primaryDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {/* Under the photo, so that it shows when there is none or it cannot be loaded. */}
      {!children && <PlayMark size={32} />}
      {coverPath && (
        <Photo
          isTransparent
          path={coverPath}
          size={size}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
      {children}
      <Row gap={6} justify="flex-end" style={styles.footer}>
        {isInProgress(video) && (
          <View style={styles.track}>
            <View
              style={[styles.watched, { width: `${(100 * progress.positionSec) / durationSec}%` }]}
            />
          </View>
        )}
        <View style={styles.duration}>
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {formatPlaybackTime(durationSec)}
          </Text>
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inset,
  },
  photo: { borderRadius: 0 },
  footer: { position: 'absolute', left: 8, right: 6, bottom: 6 },
  duration: { paddingHorizontal: 5, borderRadius: radius.badge, backgroundColor: colors.scrim },
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.scrim },
  watched: { height: 4, backgroundColor: colors.mediaLight },
}));
