import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIncomingLink } from '@/contexts/IncomingLinkContext';
import { useCurrentUser, useSessionManager } from '@/contexts/SessionContext';
import { isLinkGone, useLinkPreview } from '@/hooks/auth/useLinkPreview';
import { useUnsentChanges } from '@/hooks/settings/useUnsentChanges';
import type { AccessLink } from '@/utils/accessLinks';

const goneTitleKeys = { invite: 'auth.accept.goneTitle', reset: 'auth.reset.goneTitle' } as const;

function LinkSheet({ link, onClose }: { link: AccessLink; onClose(): void }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { displayName: name, email } = useCurrentUser();
  const pendingCount = useUnsentChanges().pending.length;
  const query = useLinkPreview(link.kind, link.token);

  if (isLinkGone(query.error)) {
    return (
      <Sheet title={t(goneTitleKeys[link.kind])} onClose={onClose}>
        <Text color="secondary">{t('auth.linkPrompt.gone', { name })}</Text>
        <Banner
          message={t(link.kind === 'invite' ? 'errors.invite_gone' : 'errors.reset_link_gone')}
        />
        <Button label={t('auth.linkPrompt.cancel')} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(`auth.linkPrompt.${link.kind}`)}
      subtitle={t('auth.linkPrompt.message', { name })}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(preview) => (
          <Column gap={8}>
            <Text variant="overline" color="secondary">
              {t('auth.linkPrompt.current')}
            </Text>
            <ItemCard title={name} description={email} leading={<Avatar name={name} />} />
            <Text variant="overline" color="secondary">
              {t('auth.linkPrompt.linkFor')}
            </Text>
            <ItemCard
              title={preview.email}
              description={preview.companyName}
              leading={<IconTile name="mail" isRound />}
            />
          </Column>
        )}
      </QueryView>
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          message={t('auth.linkPrompt.pending', { count: pendingCount, name })}
        />
      )}
      <Column gap={8}>
        <Button
          label={t('auth.linkPrompt.confirm')}
          isDisabled={!query.data}
          onPress={() => sessionManager.signOut()}
        />
        <Button label={t('auth.linkPrompt.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

/** Asks before a link replaces the signed-in user. The link is checked first, so an invalid one signs nobody out. */
export function IncomingLinkPrompt() {
  const { link, dismissLink } = useIncomingLink();
  return link && <LinkSheet key={link.token} link={link} onClose={dismissLink} />;
}
