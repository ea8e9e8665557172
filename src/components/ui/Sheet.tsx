import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useId, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, useWindowDimensions, View } from 'react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { useSheetHost } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const MAX_WIDTH = 560;
const HANDLE_HEIGHT = 24;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** The main actions, laid out in a row after the content. */
  footer?: ReactNode;
  onClose(): void;
}

/** A sibling of the screens and of other sheets, which `accessibilityViewIsModal` hides from VoiceOver. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. Its content renders in a portal above
 * the navigator, so it gets the app's contexts but not the screen's. Bind its inputs with `control`, not with
 * state held outside the content, which would reach them a render late.
 */
export function Sheet({
  title,
  subtitle,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { maxHeight, presentedIds, setPresented } = useSheetHost();
  const id = useId();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useAndroidBack(onClose);
  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      isMountedRef.current = false;
      setPresented(id, false);
      // Unmounting alone leaves a sheet in the portal if its opening animation has not started.
      sheet?.dismiss();
    };
  }, [id, setPresented]);

  function handleIndexChange(index: number) {
    const isPresented = index === 0 && isMountedRef.current;
    setPresented(id, isPresented);
    if (isPresented) AccessibilityInfo.announceForAccessibility(title);
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      // Not `topInset`: the library ignores changes to it, and cannot move a sheet up to it after a rotation.
      maxDynamicContentSize={maxHeight}
      // The pan would lock scrolling while the sheet resizes, and take drags from inputs and chip rows on Android.
      enableContentPanningGesture={false}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleIndexChange}
      // Unmounting also dismisses the sheet, after an animation. By then `onClose` may belong to the next sheet.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <SheetScrollView
        maxHeight={(maxHeight ?? Infinity) - HANDLE_HEIGHT}
        isCovered={presentedIds.slice(0, -1).includes(id)}
      >
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap={16}
          onAccessibilityEscape={onClose}
        >
          <Row>
            <Column gap={2} fill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
            </Column>
            <IconButton icon="x" variant="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
          {footer ? <Row gap={12}>{footer}</Row> : null}
        </Column>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radius.round,
    backgroundColor: colors.tones.neutral.edge,
  },
}));
