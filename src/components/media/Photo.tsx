import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { usePhotoSource, type PhotoSize } from '@/hooks/media/usePhotoSource';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

interface PhotoProps {
  path: string;
  /** Omit it when the control around the photo has the label. */
  label?: string;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** For a photo that is drawn over a placeholder of the caller's own. */
  isTransparent?: boolean;
  /** Must give the photo its dimensions. */
  style: StyleProp<ViewStyle>;
}

export function Photo({
  path,
  label,
  size = 'thumbnail',
  contentFit = 'cover',
  isTransparent,
  style,
}: PhotoProps) {
  const styles = useStyles();
  const source = usePhotoSource(path, size);
  const isOnline = useIsOnline();
  // A failure applies to one source and connection state, so a recycled row or a reconnect loads again.
  const attemptKey = `${path} ${source?.uri} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View style={[styles.frame, !isTransparent && styles.placeholder, style]}>
      {source && failedAttemptKey !== attemptKey ? (
        <Image
          source={source}
          recyclingKey={path}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      ) : (
        !isTransparent && <Icon name={isOnline ? 'image' : 'wifi-off'} size={24} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inset,
  },
  placeholder: { backgroundColor: colors.inset },
}));
