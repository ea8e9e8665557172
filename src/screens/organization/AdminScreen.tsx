import { useTranslation } from 'react-i18next';
import { unitIcons } from '@/components/organization/unitIcons';
import { Columns, COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import { TWO_PANE_MIN_WIDTH } from '@/theme/metrics';

const groups = {
  people: [
    { key: 'admin.invites', route: 'Invites', icon: 'user-plus', tone: 'info' },
    { key: 'admin.access', route: 'People', icon: 'users', tone: 'info' },
    { key: 'admin.accessLog', route: 'AccessLog', icon: 'list', tone: 'info' },
  ],
  evaluation: [
    { key: 'admin.criteria', route: 'Criteria', icon: 'target', tone: 'violet' },
    { key: 'admin.periods', route: 'Periods', icon: 'flag', tone: 'violet' },
  ],
  company: [
    { key: 'store', route: 'Stores', icon: unitIcons.store, tone: 'warning' },
    { key: 'grade', route: 'Grades', icon: unitIcons.grade, tone: 'warning' },
    { key: 'course', route: 'Courses', icon: unitIcons.course, tone: 'warning' },
  ],
  operations: [
    {
      key: 'admin.hygieneTemplates',
      route: 'HygieneTemplates',
      icon: 'check-square',
      tone: 'success',
    },
  ],
} as const;

/** A menu, not a list with a detail: each entry opens a screen that needs both of a tablet's panes. */
export function AdminScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { companyName } = useCurrentUser();

  const renderGroup = (name: keyof typeof groups) => (
    <ListGroup key={name} title={t(`organization.admin.${name}`)}>
      {groups[name].map(({ key, route, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`organization.${key}.title`)}
          description={t(`organization.${key}.description`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListGroup>
  );

  return (
    <Screen
      title={t('organization.admin.title')}
      subtitle={companyName}
      maxWidth={COLUMNS_MAX_WIDTH}
    >
      <Columns
        minWidth={TWO_PANE_MIN_WIDTH}
        first={[renderGroup('people'), renderGroup('evaluation')]}
        second={[renderGroup('company'), renderGroup('operations')]}
      />
    </Screen>
  );
}
