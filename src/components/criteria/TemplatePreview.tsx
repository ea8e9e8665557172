import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { WeightBar } from '@/components/ui/WeightBar';
import type { Schemas } from '@/services/api/types';
import { getSetName } from '@/utils/criteria';
import { CriterionCardList } from './CriterionCard';
import { IntroCard } from './IntroCard';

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

export function TemplatePreview({ template }: { template: Template }) {
  return (
    <>
      <TemplateSummary {...template} />
      <TemplateSets {...template} />
    </>
  );
}
