import { useTranslation } from 'react-i18next';
import { useUnsentChanges } from '@/hooks/settings/useUnsentChanges';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsServerReachable } from '@/hooks/useIsServerReachable';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Says when the screen shows saved data, and when a queued write was refused. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnUnsentChanges = useRouteParams<'Settings'>()?.selectedId === 'unsent-changes';
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const { pending, refused } = useUnsentChanges();

  function getOfflineMessage() {
    if (isOnline) return t('common.connection.unreachable');
    return pending.length > 0
      ? t('common.connection.pending', { count: pending.length })
      : t('common.connection.offline');
  }

  return (
    <>
      {!isServerReachable && (
        <Row aria-live="polite" style={[styles.notice, styles.offline]}>
          <Icon name="wifi-off" size={16} color="warning" />
          <Text variant="caption" color="warning" fill>
            {getOfflineMessage()}
          </Text>
        </Row>
      )}
      {refused.length > 0 && !isOnUnsentChanges && (
        <Touchable
          style={[styles.notice, styles.refused]}
          onPress={() => navigation.navigate('Settings', { selectedId: 'unsent-changes' })}
        >
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" fill>
            {t('common.connection.refused', { count: refused.length })}
          </Text>
          <Icon name="chevron-right" size={16} color="danger" />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.inset,
  },
  offline: { backgroundColor: colors.tones.warning.fill },
  refused: { minHeight: TOUCH_TARGET, backgroundColor: colors.tones.danger.fill },
}));
