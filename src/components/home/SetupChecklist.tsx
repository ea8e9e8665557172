import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useOrganization } from '@/hooks/organization/useOrganization';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

const steps = [
  { key: 'stores', icon: 'map-pin', route: 'Stores' },
  { key: 'grades', icon: 'bar-chart', route: 'Grades' },
  { key: 'criteria', icon: 'target', route: 'Criteria' },
  { key: 'invites', icon: 'user-plus', route: 'Invites' },
  { key: 'period', icon: 'flag', route: 'Periods' },
] as const;

export function isSetupComplete(setup: Schemas['HomeSetup']): boolean {
  return steps.every(({ key }) => setup[key]);
}

export function SetupChecklist({ setup }: { setup: Schemas['HomeSetup'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { companyName } = useCurrentUser();
  const { data: organization } = useOrganization();
  const doneCount = steps.filter(({ key }) => setup[key]).length;
  // One step covers both lists, so it leads to courses once there are grades.
  const needsOnlyCourses = !setup.grades && (organization?.grades.length ?? 0) > 0;

  return (
    <Section title={t('home.setup.title', { name: companyName })}>
      <ProgressBar
        showsLabel
        label={t('home.tasks.doneOfTotal', { doneCount, totalCount: steps.length })}
        fraction={doneCount / steps.length}
      />
      <ListGroup>
        {steps.map(({ key, icon, route }) => (
          <ListRow
            key={key}
            icon={setup[key] ? 'check' : icon}
            tone={setup[key] ? 'success' : 'info'}
            title={t(`home.setup.${key}.title`)}
            description={setup[key] ? undefined : t(`home.setup.${key}.description`)}
            trailing={setup[key] && <Badge label={t('common.done')} tone="success" />}
            onPress={() =>
              navigation.navigate(route === 'Grades' && needsOnlyCourses ? 'Courses' : route)
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
