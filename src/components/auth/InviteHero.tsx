import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';

function HeroTag({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap={6} style={useStyles().tag}>
      <Icon name={icon} size={16} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {label}
      </Text>
    </Row>
  );
}

export function InviteHero({ invite }: { invite: Schemas['InvitePreview'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { invitedByName: name, companyName, role, storeName } = invite;
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.hero}
    >
      <Column gap={4}>
        <Text color="onPrimary">
          {name ? t('auth.accept.invitedBy', { name }) : t('auth.accept.invited')}
        </Text>
        <Text role="heading" variant="figure" color="onPrimary">
          {companyName}
        </Text>
      </Column>
      <Row wrap>
        <HeroTag icon="user" label={t(`common.roles.${role}`)} />
        {storeName !== null && <HeroTag icon="map-pin" label={storeName} />}
      </Row>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { gap: 20, padding: 24, borderRadius: radius.group },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimaryFill,
  },
}));
