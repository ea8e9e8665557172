import { useTranslation } from 'react-i18next';
import { EvaluationDetail } from '@/components/evaluations/EvaluationDetail';
import { CheckDetail } from '@/components/hygiene/CheckDetail';
import { NotificationList } from '@/components/notifications/NotificationList';
import { getSubjectKey, parseSubjectKey } from '@/components/notifications/subjectKey';
import { PeriodDetail } from '@/components/periods/PeriodDetail';
import { MyShifts } from '@/components/shifts/mine/MyShifts';
import { PreferenceDetail } from '@/components/shifts/preferences/PreferenceDetail';
import { UserProfile } from '@/components/users/UserProfile';
import { ListDetail, type DetailProps } from '@/navigation/ListDetail';

function renderSubject({ id: key, onSelect, onClose }: DetailProps) {
  const { subjectType, subjectId: id } = parseSubjectKey(key);
  const detailProps: DetailProps = {
    id,
    onSelect: (subjectId) => onSelect(getSubjectKey({ subjectType, subjectId })),
    onClose,
  };
  switch (subjectType) {
    case 'evaluation':
      return <EvaluationDetail {...detailProps} />;
    case 'period':
      return <PeriodDetail {...detailProps} />;
    case 'shift_preference':
      return <PreferenceDetail id={id} />;
    case 'my_shifts':
      return <MyShifts />;
    case 'hygiene_check':
      return <CheckDetail id={id} />;
    case 'user':
      return <UserProfile id={id} />;
  }
}

export function InboxScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => <NotificationList {...selection} />}
      renderDetail={renderSubject}
      placeholder={{
        icon: 'bell',
        title: t('notifications.selectTitle'),
        message: t('notifications.selectMessage'),
      }}
    />
  );
}
