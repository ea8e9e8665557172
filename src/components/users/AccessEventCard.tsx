import { useTranslation } from 'react-i18next';
import { ItemCard } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useColors';
import { formatInstantTime } from '@/utils/format';
import { FieldChange } from './FieldChange';

const accessActionIcons: Record<Schemas['AccessAction'], { name: IconName; tone: Tone }> = {
  invited: { name: 'mail', tone: 'info' },
  invite_resent: { name: 'send', tone: 'info' },
  invite_revoked: { name: 'x-circle', tone: 'warning' },
  joined: { name: 'log-in', tone: 'success' },
  changed: { name: 'edit-2', tone: 'violet' },
  disabled: { name: 'user-x', tone: 'danger' },
  enabled: { name: 'user-check', tone: 'success' },
};

interface AccessEventCardProps {
  event: Schemas['AccessEvent'];
  isSelected: boolean;
  onPress(): void;
}

export function AccessEventCard({ event, isSelected, onPress }: AccessEventCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCurrentUser();
  const { action, actor, user, changes, createdAt } = event;

  function describeEvent(): string {
    const label = t(`users.log.actions.${action}`);
    if (action === 'joined') return label;
    return actor
      ? t('users.log.by', { action: label, name: actor.name })
      : t('users.log.bySetup', { action: label });
  }

  return (
    <ItemCard
      title={user.name}
      description={describeEvent()}
      leading={<IconTile {...accessActionIcons[action]} isRound />}
      trailing={
        <Text variant="caption" color="secondary">
          {formatInstantTime(createdAt, timeZone)}
        </Text>
      }
      isSelected={isSelected}
      onPress={onPress}
    >
      {changes.length > 0 && (
        <Column gap={4} style={styles.changes}>
          {changes.map((change) => (
            <FieldChange key={change.field} change={change} />
          ))}
        </Column>
      )}
    </ItemCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  changes: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.divider },
}));
