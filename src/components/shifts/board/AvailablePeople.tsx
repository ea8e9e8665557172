import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { BoardPerson } from '@/utils/shiftBoard';
import { formatHours } from '@/utils/shifts';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  onPress(): void;
}

function SuggestionRow({ icon, label, detail, onPress }: SuggestionRowProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View style={styles.circle}>
        <Icon name={icon} size={16} color="accent" />
      </View>
      <Text variant="label" color="accent" numberOfLines={1} fill>
        {label}
      </Text>
      {detail && (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

interface AvailablePeopleProps {
  people: BoardPerson[];
  /** A staffed slot gives only their number, to leave room for the slots that need work. */
  isStaffed: boolean;
  onAssign(userId: string): void;
  onChooseOther(): void;
}

export function AvailablePeople({
  people,
  isStaffed,
  onAssign,
  onChooseOther,
}: AvailablePeopleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const availableCount = t('shifts.board.availableCount', { count: people.length });

  if (isStaffed) {
    return (
      <View style={styles.section}>
        <SuggestionRow
          icon="plus"
          label={t('shifts.board.addSomeone')}
          detail={availableCount}
          onPress={onChooseOther}
        />
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <Text variant="overline" color="secondary" style={styles.heading}>
        {availableCount}
      </Text>
      {people.slice(0, MAX_SUGGESTION_COUNT).map(({ id, displayName, minuteCount }) => (
        <SuggestionRow
          key={id}
          icon="plus"
          label={displayName}
          detail={formatHours(minuteCount)}
          onPress={() => onAssign(id)}
        />
      ))}
      <SuggestionRow
        icon="users"
        label={t(people.length > 0 ? 'shifts.board.someoneElse' : 'shifts.board.addSomeone')}
        onPress={onChooseOther}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { marginBottom: -8, paddingTop: 6, borderTopWidth: 1, borderColor: colors.divider },
  heading: { paddingTop: 6, paddingBottom: 4 },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.round,
    borderColor: colors.accent,
  },
}));
