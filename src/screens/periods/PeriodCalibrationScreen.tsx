import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyCard, GroupCard } from '@/components/periods/CalibrationCards';
import { TendencyBadge, TendencyScale } from '@/components/periods/TendencyScale';
import { Avatar } from '@/components/ui/Avatar';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { NO_STORE_ID } from '@/hooks/periods/useParticipants';
import { useCalibration } from '@/hooks/periods/usePeriodResults';
import { usePeriod } from '@/hooks/periods/usePeriods';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatScore } from '@/utils/format';
import { isOutlier } from '@/utils/periods';

const views = ['evaluators', 'stores'] as const;

type View = (typeof views)[number];
type Group = Schemas['Calibration'][View][number];

export function PeriodCalibrationScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { periodId } = useRouteParams<'PeriodCalibration'>();
  const period = usePeriod(periodId).data;
  const query = useCalibration(periodId);
  const [view, setView] = useState<View>('evaluators');
  const calibration = query.data;
  const canFinalize =
    period?.allowedActions.includes('finalize') &&
    calibration !== undefined &&
    calibration.finalizedCount < calibration.company.count;

  function renderGroup(group: Group) {
    if (!('tendency' in group)) {
      return (
        <GroupCard
          name={group.name ?? t('periods.noStore')}
          distribution={group}
          leading={<IconTile name="map-pin" />}
          onPress={() =>
            navigation.navigate('PeriodPeople', { periodId, storeId: group.id ?? NO_STORE_ID })
          }
        />
      );
    }
    const { id, name, tendency, difference } = group;
    return (
      <GroupCard
        name={name}
        distribution={group}
        leading={<Avatar name={name} />}
        badge={<TendencyBadge tendency={tendency} />}
        isMarked={isOutlier(tendency)}
        onPress={() => navigation.navigate('PeriodPeople', { periodId, evaluatorId: id })}
      >
        {calibration && difference !== null && (
          <TendencyScale
            tendency={tendency}
            difference={difference}
            outlierDifference={calibration.outlierDifference}
          />
        )}
      </GroupCard>
    );
  }

  const header = calibration !== undefined && calibration.company.count > 0 && (
    <>
      <CompanyCard calibration={calibration} />
      <SegmentedControl
        label={t('periods.calibration.viewLabel')}
        options={views.map((value) => ({ value, label: t(`periods.calibration.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'evaluators' && (
        <Hint
          message={t('periods.calibration.evaluatorHint', {
            difference: formatScore(calibration.outlierDifference),
            minSampleSize: calibration.minSampleSize,
          })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('periods.calibration.title')}
      subtitle={period?.name}
      scrolls={false}
      footer={
        canFinalize && (
          <Button
            label={t('periods.finalization.title')}
            trailingIcon="arrow-right"
            fill
            onPress={() => navigation.navigate('PeriodFinalization', { periodId })}
          />
        )
      }
    >
      <QueryList<Group>
        query={query}
        items={calibration?.[view]}
        getKey={({ id }) => id ?? NO_STORE_ID}
        header={header}
        empty={{
          icon: 'bar-chart-2',
          title: t('periods.calibration.emptyTitle'),
          message: t('periods.calibration.emptyMessage'),
        }}
        renderItem={renderGroup}
      />
    </Screen>
  );
}
