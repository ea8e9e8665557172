import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Selection } from '@/navigation/ListDetail';
import { MonthlyRoster } from './MonthlyRoster';
import { OwnMonthlyList } from './OwnMonthlyList';

/**
 * Staff get their own evaluations. Managers and admins get their team, and their own if they have a grade.
 * Put it in a `Screen` with `scrolls={false}`.
 */
export function MonthlyList(props: Selection) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [showsOwn, setShowsOwn] = useState(props.selectedId?.startsWith(user.id) ?? false);
  if (user.role === 'staff') return <OwnMonthlyList {...props} />;

  const viewSwitch = user.gradeId !== null && (
    <Row wrap>
      <Chip
        label={t('monthlyEvaluations.roster.team')}
        isSelected={!showsOwn}
        onPress={() => setShowsOwn(false)}
      />
      <Chip
        label={t('monthlyEvaluations.roster.mine')}
        isSelected={showsOwn}
        onPress={() => setShowsOwn(true)}
      />
    </Row>
  );
  return showsOwn ? (
    <OwnMonthlyList {...props} viewSwitch={viewSwitch} />
  ) : (
    <MonthlyRoster {...props} viewSwitch={viewSwitch} />
  );
}
