import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/FeedbackContext';
import type { ImportReport, InviteImport } from '@/hooks/invites/useInviteImport';
import { useAppNavigation } from '@/navigation/types';
import { ImportDefaultsCard } from './ImportDefaultsCard';
import { ImportNotices } from './ImportNotices';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportRowList } from './ImportRowList';

export const IMPORT_MAX_WIDTH = 640;

interface ImportReviewProps {
  report: ImportReport;
  inviteImport: InviteImport;
}

/** Each row's outcome: that of the dry run until the admin confirms it, and then that of the import. */
export function ImportReview({ report, inviteImport }: ImportReviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { upload, chooseFile, changeDefaults, confirmImport } = inviteImport;
  const isUploading = upload !== undefined;
  const { importId, rows } = report.result;
  const inviteeRows = rows.filter(({ status }) => status === 'ready' || status === 'invited');
  const count = inviteeRows.length;

  async function sendInvites() {
    const adminCount = inviteeRows.filter(({ role }) => role === 'admin').length;
    const adminNotice =
      adminCount > 0 ? ` ${t('invites.import.confirmAdmins', { count: adminCount })}` : '';
    const isConfirmed = await confirm({
      title: t('invites.import.confirmTitle', { count }),
      message: t('invites.import.confirmMessage') + adminNotice,
      confirmLabel: t('invites.import.confirm'),
    });
    if (isConfirmed) await confirmImport();
  }

  return (
    <Screen
      title={t('invites.import.title')}
      subtitle={report.file.name}
      maxWidth={IMPORT_MAX_WIDTH}
      scrolls={false}
      toolbar={<ImportNotices inviteImport={inviteImport} />}
      actions={
        <IconButton
          icon="file-plus"
          label={t('invites.import.chooseAnother')}
          isDisabled={isUploading}
          onPress={chooseFile}
        />
      }
      footer={
        importId ? (
          <Button
            label={t('invites.import.seeInvites')}
            fill
            onPress={() => navigation.popTo('Invites')}
          />
        ) : (
          <Button
            label={t('invites.import.submit', { count })}
            icon="send"
            fill
            needsConnection
            isDisabled={count === 0}
            isLoading={isUploading}
            onPress={sendInvites}
          />
        )
      }
    >
      <ImportRowList
        key={importId}
        result={report.result}
        header={
          importId ? (
            <ImportProgressCard importId={importId} totalCount={count} />
          ) : (
            <ImportDefaultsCard defaults={report} onChange={changeDefaults} />
          )
        }
      />
    </Screen>
  );
}
