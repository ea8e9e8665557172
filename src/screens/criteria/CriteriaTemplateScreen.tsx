import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CriterionCardList } from '@/components/criteria/CriterionCard';
import { IntroCard } from '@/components/criteria/IntroCard';
import { Badge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { WeightBar } from '@/components/ui/WeightBar';
import { useToast } from '@/contexts/FeedbackContext';
import { useApplyTemplate, useCriteriaTemplate } from '@/hooks/criteria/useCriteriaTemplate';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getSetName } from '@/utils/criteria';

type Template = Schemas['CriteriaTemplate'];

function TemplateSummary({ newGradeNames, newCourseNames }: Template) {
  const { t } = useTranslation();
  return (
    <IntroCard
      title={t('criteria.template.headline')}
      message={t('criteria.template.introduction')}
    >
      {newGradeNames.length > 0 && (
        <Hint
          icon="plus-circle"
          message={t('criteria.template.newGrades', { names: newGradeNames.join(', ') })}
        />
      )}
      {newCourseNames.length > 0 && (
        <Hint
          icon="plus-circle"
          message={t('criteria.template.newCourses', { names: newCourseNames.join(', ') })}
        />
      )}
      <Hint icon="shield" message={t('criteria.template.keepsPublished')} />
    </IntroCard>
  );
}

function TemplateSets({ sets }: Template) {
  const { t } = useTranslation();
  const [openSet, setOpenSet] = useState<Template['sets'][number]>();
  return (
    <>
      {[...new Set(sets.map(({ courseName }) => courseName))].map((courseName) => (
        <ListGroup key={courseName} title={courseName}>
          {sets
            .filter((set) => set.courseName === courseName)
            .map((set) => (
              <ListRow
                key={set.gradeName}
                title={set.gradeName}
                description={t('criteria.criterionCount', { count: set.criteria.length })}
                trailing={
                  <Badge
                    label={t(`criteria.template.statuses.${set.status}`)}
                    tone={set.status === 'missing' ? 'success' : 'neutral'}
                  />
                }
                onPress={() => setOpenSet(set)}
              />
            ))}
        </ListGroup>
      ))}
      {openSet && (
        <Sheet
          title={getSetName(openSet)}
          subtitle={t('criteria.template.title')}
          onClose={() => setOpenSet(undefined)}
        >
          <WeightBar items={openSet.criteria} />
          <CriterionCardList criteria={openSet.criteria} />
        </Sheet>
      )}
    </>
  );
}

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
            <TemplateSummary {...template} />
            <TemplateSets {...template} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
