import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useInviteLinks } from '@/hooks/invites/useInviteLinks';
import { useInvite, type InviteWithPending } from '@/hooks/invites/useInvites';
import { useInviteWrites } from '@/hooks/invites/useInviteWrites';
import { useAppNavigation } from '@/navigation/types';
import { CorrectAddressSheet } from './CorrectAddressSheet';
import { InviteeCard } from './InviteeCard';
import { InviteLinkPanel } from './InviteLinkPanel';
import { InviteStatusBadge } from './InviteStatusBadge';
import { InviteTimeline } from './InviteTimeline';

function getNotice({ status, isAddressRejected, allowedActions, isPending }: InviteWithPending) {
  // Each notice asks for an action, and one is already queued.
  if (isPending) return undefined;
  if (status === 'mail_failed')
    return { key: isAddressRejected ? 'rejected' : 'retrying', tone: 'danger' } as const;
  if (status === 'expired') return { key: 'expired', tone: 'warning' } as const;
  if (status === 'revoked')
    return {
      key: allowedActions.includes('resend') ? 'revoked' : 'disabled',
      tone: 'info',
    } as const;
  return undefined;
}

interface InviteOverviewProps {
  invite: InviteWithPending;
  onRefresh(): Promise<unknown>;
}

function InviteOverview({ invite, onRefresh }: InviteOverviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPending } = invite;
  const { resendInvite, revokeInvite } = useInviteWrites();
  const { createLink, isRunning } = useInviteLinks();
  const [link, setLink] = useState<{ inviteUrl: string }>();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isAllowed = (action: InviteWithPending['allowedActions'][number]) =>
    invite.allowedActions.includes(action);
  const notice = getNotice(invite);

  const footer = isAllowed('resend') && (
    <>
      {isAllowed('showLink') && (
        <Button
          label={t('invites.detail.showLink')}
          variant="secondary"
          fill
          needsConnection
          isDisabled={isPending}
          isLoading={isRunning}
          onPress={async () => setLink(await createLink(invite.id))}
        />
      )}
      <Button
        label={t('invites.detail.resend')}
        icon="send"
        fill
        isDisabled={isPending}
        onPress={() => resendInvite(invite)}
      />
    </>
  );

  return (
    <Screen
      title={t('invites.detail.title')}
      actions={<InviteStatusBadge invite={invite} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <InviteeCard invite={invite} />
      {notice && <Banner tone={notice.tone} message={t(`invites.detail.notices.${notice.key}`)} />}
      <InviteTimeline invite={invite} />
      <ListGroup>
        {isAllowed('correctAddress') && (
          <ListRow
            icon="edit-2"
            title={t('invites.detail.correctAddress')}
            description={t('invites.detail.correctAddressDescription')}
            isDisabled={isPending}
            onPress={() => setIsCorrecting(true)}
          />
        )}
        <ListRow
          icon="user"
          tone="violet"
          title={t('invites.detail.profile')}
          description={t('invites.detail.profileDescription')}
          onPress={() => navigation.push('People', { selectedId: invite.userId })}
        />
        {isAllowed('revoke') && (
          <ListRow
            icon="slash"
            tone="danger"
            title={t('invites.detail.revoke')}
            description={t('invites.detail.revokeDescription')}
            hidesChevron
            isDisabled={isPending}
            onPress={() => revokeInvite(invite)}
          />
        )}
      </ListGroup>
      {isCorrecting && (
        <CorrectAddressSheet invite={invite} onClose={() => setIsCorrecting(false)} />
      )}
      {link && (
        <Sheet
          title={t('invites.link.title')}
          subtitle={invite.displayName}
          onClose={() => setLink(undefined)}
        >
          <InviteLinkPanel inviteUrl={link.inviteUrl} name={invite.displayName} />
        </Sheet>
      )}
    </Screen>
  );
}

export function InviteDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useInvite(id);
  return (
    <QueryScreen title={t('invites.detail.title')} query={query}>
      {(invite) => <InviteOverview invite={invite} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
