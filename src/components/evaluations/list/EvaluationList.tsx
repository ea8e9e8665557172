import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MonthlyList } from '@/components/monthly-evaluations/MonthlyList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Selection } from '@/navigation/ListDetail';
import { useRouteParams, type Routes } from '@/navigation/types';
import { OwnEvaluations } from './OwnEvaluations';
import { TeamEvaluations } from './TeamEvaluations';

export type EvaluationListView = 'team' | 'mine' | 'monthly';

export function EvaluationList(selection: Selection) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes, 'Evaluations'>>();
  const requestedView = useRouteParams<'Evaluations'>()?.view;
  const views: EvaluationListView[] =
    useCurrentUser().role === 'staff' ? ['mine', 'monthly'] : ['team', 'mine', 'monthly'];
  const view = views.find((candidate) => candidate === requestedView) ?? views[0];

  return (
    <Screen
      title={t('evaluations.title')}
      scrolls={false}
      toolbar={
        <SegmentedControl
          label={t('evaluations.list.viewLabel')}
          options={views.map((value) => ({ value, label: t(`evaluations.list.views.${value}`) }))}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      }
    >
      {view === 'team' && <TeamEvaluations {...selection} />}
      {view === 'mine' && <OwnEvaluations {...selection} />}
      {view === 'monthly' && <MonthlyList {...selection} />}
    </Screen>
  );
}
