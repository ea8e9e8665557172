import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { playTapHaptic } from '@/utils/haptics';

export function InviteLinkPanel({ inviteUrl, name }: { inviteUrl: string; name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isCopied, setIsCopied] = useState(false);

  async function copyLink() {
    playTapHaptic();
    setIsCopied(await setStringAsync(inviteUrl));
  }

  return (
    <Column>
      <View accessible role="img" aria-label={t('invites.link.qrCode')} style={styles.qrCode}>
        <QRCode
          value={inviteUrl}
          size={184}
          color={colors.mediaDark}
          backgroundColor={colors.mediaLight}
        />
      </View>
      <Text color="secondary" align="center">
        {t('invites.link.scan')}
      </Text>
      <Button
        label={t(isCopied ? 'invites.link.copied' : 'invites.link.copy')}
        icon={isCopied ? 'check' : 'copy'}
        variant="tinted"
        onPress={copyLink}
      />
      <Hint icon="lock" message={t('invites.link.warning', { name })} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding is the quiet zone that a scanner needs.
  qrCode: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.mediaLight,
  },
}));
