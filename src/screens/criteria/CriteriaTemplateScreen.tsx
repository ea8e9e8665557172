import { useTranslation } from 'react-i18next';
import { TemplatePreview } from '@/components/criteria/TemplatePreview';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/FeedbackContext';
import { useApplyTemplate, useCriteriaTemplate } from '@/hooks/criteria/useCriteriaTemplate';
import { useAppNavigation } from '@/navigation/types';

export function CriteriaTemplateScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const query = useCriteriaTemplate();
  const { applyTemplate, isApplying } = useApplyTemplate();
  const count = query.data?.sets.filter(({ status }) => status === 'missing').length ?? 0;

  async function publishTemplate() {
    const result = await applyTemplate();
    if (!result) return;
    showToast(t('criteria.setsPublished', { count: result.publishedSetCount }));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('criteria.template.title')}
      onRefresh={query.refetch}
      footer={
        count > 0 && (
          <Button
            fill
            label={t('criteria.publishSets', { count })}
            needsConnection
            isLoading={isApplying}
            onPress={publishTemplate}
          />
        )
      }
    >
      <QueryView query={query}>
        {(template) => (
          <>
            {count === 0 && <Banner tone="success" message={t('criteria.template.complete')} />}
            <TemplatePreview template={template} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
