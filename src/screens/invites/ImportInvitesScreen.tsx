import { useTranslation } from 'react-i18next';
import { ImportDefaultsCard } from '@/components/invites/ImportDefaultsCard';
import { ImportGuide } from '@/components/invites/ImportGuide';
import { ImportProgressCard } from '@/components/invites/ImportProgressCard';
import { ImportRowList } from '@/components/invites/ImportRowList';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useShareDownload } from '@/hooks/api/useShareDownload';
import { useInviteImport } from '@/hooks/invites/useInviteImport';
import { useAppNavigation } from '@/navigation/types';

const MAX_WIDTH = 640;

export function ImportInvitesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { shareDownload, isDownloading } = useShareDownload();
  const { report, upload, failure, chooseFile, changeDefaults, confirmImport } = useInviteImport();
  const isUploading = upload !== undefined;

  const notices = (
    <>
      {upload && (
        <Banner
          icon="upload-cloud"
          message={
            upload.isDryRun
              ? t('invites.import.checking', { name: upload.fileName })
              : t('invites.import.importing')
          }
        />
      )}
      {failure && (
        <Banner
          tone="danger"
          title={t('invites.import.unreadable', { name: failure.fileName })}
          message={failure.message}
        />
      )}
    </>
  );

  if (!report) {
    const templateFile = {
      baseName: t('invites.import.templateFileName'),
      extension: 'xlsx',
    } as const;
    return (
      <Screen
        title={t('invites.import.title')}
        maxWidth={MAX_WIDTH}
        toolbar={notices}
        footer={
          <>
            <Button
              label={t('invites.import.template')}
              variant="secondary"
              icon="download"
              fill
              needsConnection
              isLoading={isDownloading}
              onPress={() => shareDownload('GET /invites/import-template', {}, templateFile)}
            />
            <Button
              label={t('invites.import.choose')}
              icon="upload"
              fill
              needsConnection
              isLoading={isUploading}
              onPress={chooseFile}
            />
          </>
        }
      >
        <ImportGuide />
      </Screen>
    );
  }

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
      maxWidth={MAX_WIDTH}
      scrolls={false}
      toolbar={notices}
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
