import { useTranslation } from 'react-i18next';
import { ImportGuide } from '@/components/criteria/ImportGuide';
import { ImportPreview, listChangedSets } from '@/components/criteria/ImportPreview';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/FeedbackContext';
import { useCriteriaImport } from '@/hooks/criteria/useCriteriaSpreadsheet';
import { useAppNavigation } from '@/navigation/types';
import { getErrorMessage } from '@/utils/errorMessages';

export function CriteriaImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { file, preview, error, isRunning, chooseFile, publishFile } = useCriteriaImport();
  const count = preview ? listChangedSets(preview).length : 0;

  async function publishSets() {
    if (!(await publishFile())) return;
    showToast(t('criteria.setsPublished', { count }));
    navigation.goBack();
  }

  const chooseLabel = t(file ? 'criteria.import.chooseAnother' : 'criteria.import.choose');
  return (
    <Screen
      title={t('criteria.import.title')}
      subtitle={file?.name}
      scrolls={!preview}
      footer={
        count > 0 ? (
          <>
            <IconButton
              variant="secondary"
              icon="folder"
              label={chooseLabel}
              isDisabled={isRunning}
              onPress={chooseFile}
            />
            <Button
              fill
              label={t('criteria.publishSets', { count })}
              needsConnection
              isLoading={isRunning}
              onPress={publishSets}
            />
          </>
        ) : (
          <Button
            fill
            icon="folder"
            label={chooseLabel}
            needsConnection
            isLoading={isRunning}
            onPress={chooseFile}
          />
        )
      }
    >
      {error && (
        <Banner
          tone="danger"
          title={t('criteria.import.unreadableTitle')}
          message={getErrorMessage(error)}
        />
      )}
      {preview ? <ImportPreview preview={preview} /> : <ImportGuide />}
    </Screen>
  );
}
