import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { InviteImport } from '@/hooks/invites/useInviteImport';

/** The request in progress, or why the last one failed. */
export function ImportNotices({ inviteImport }: { inviteImport: InviteImport }) {
  const { t } = useTranslation();
  const { upload, failure } = inviteImport;
  if (upload) {
    const message = upload.isDryRun
      ? t('invites.import.checking', { name: upload.fileName })
      : t('invites.import.importing');
    return <Banner icon="upload-cloud" message={message} />;
  }
  if (!failure) return null;
  const title = t('invites.import.unreadable', { name: failure.fileName });
  return <Banner tone="danger" title={title} message={failure.message} />;
}
