import { useTranslation } from 'react-i18next';
import { ImportGuide } from '@/components/invites/ImportGuide';
import { ImportNotices } from '@/components/invites/ImportNotices';
import { IMPORT_MAX_WIDTH, ImportReview } from '@/components/invites/ImportReview';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useShareDownload } from '@/hooks/api/useShareDownload';
import { useInviteImport } from '@/hooks/invites/useInviteImport';

export function ImportInvitesScreen() {
  const { t } = useTranslation();
  const { shareDownload, isDownloading } = useShareDownload();
  const inviteImport = useInviteImport();
  const { report, upload, chooseFile } = inviteImport;
  if (report) return <ImportReview report={report} inviteImport={inviteImport} />;

  const templateFile = {
    baseName: t('invites.import.templateFileName'),
    extension: 'xlsx',
  } as const;
  return (
    <Screen
      title={t('invites.import.title')}
      maxWidth={IMPORT_MAX_WIDTH}
      toolbar={<ImportNotices inviteImport={inviteImport} />}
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
            isLoading={upload !== undefined}
            onPress={chooseFile}
          />
        </>
      }
    >
      <ImportGuide />
    </Screen>
  );
}
