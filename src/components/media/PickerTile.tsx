import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** The dashed tile that opens the camera or the library. */
export function PickerTile({ style, ...props }: TouchableProps) {
  return <Touchable style={[useStyles().tile, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
}));
