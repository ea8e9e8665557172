import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { getLocalTime } from '@/utils/dates';
import { joinDetails } from '@/utils/format';

function getDayPart(localTime: string) {
  if (localTime < '04:00' || localTime >= '18:00') return 'evening';
  return localTime < '12:00' ? 'morning' : 'afternoon';
}

/** Scripts without letter case usually put the family name first, where the first word alone would be curt. */
function getGreetingName(displayName: string): string {
  const [firstWord = displayName] = displayName.split(/\s+/);
  return firstWord.toLowerCase() === firstWord.toUpperCase() ? displayName : firstWord;
}

export function HomeHeader({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { width } = useWindowDimensions();
  const dayPart = getDayPart(getLocalTime(useNow(), user.timeZone));

  return (
    <Row gap={12}>
      {width >= 360 && (
        <View aria-hidden style={styles.companyTile}>
          <Text variant="heading" color="info" maxFontSizeMultiplier={1}>
            {[...user.companyName][0]?.toUpperCase()}
          </Text>
        </View>
      )}
      <Column gap={0} fill>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {joinDetails(user.companyName, user.storeName)}
        </Text>
        <Text
          role="heading"
          variant={width >= 430 ? 'title' : 'section'}
          numberOfLines={2}
          style={styles.greeting}
        >
          {t(`home.greeting.${dayPart}`, { name: getGreetingName(user.displayName) })}
        </Text>
      </Column>
      <Row gap={0} style={styles.actions}>
        <IconButton
          icon="bell"
          label={
            unreadCount > 0
              ? t('notifications.openWithUnread', { count: unreadCount })
              : t('notifications.title')
          }
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Inbox')}
        />
        <IconButton
          icon="user"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  companyTile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tones.info.fill,
  },
  greeting: { fontWeight: '700' },
  actions: { marginLeft: -12, marginRight: -10 },
}));
