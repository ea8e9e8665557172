import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { Screen } from '@/components/ui/Screen';
import type { UnitKind } from '@/hooks/organization/useOrganization';
import { useUnits, useUnitWrites } from '@/hooks/organization/useUnits';
import type { Selection } from '@/navigation/ListDetail';
import { moveItem } from '@/utils/arrays';
import { NewUnitSheet } from './NewUnitSheet';
import { formatTimeZone } from './TimeZoneField';
import { unitIcons } from './unitIcons';

export function UnitList({ kind, selectedId, onSelect }: Selection & { kind: UnitKind }) {
  const { t } = useTranslation();
  const { query, units } = useUnits(kind);
  const { reorderUnits } = useUnitWrites(kind);
  const [isAdding, setIsAdding] = useState(false);
  const [isReordering, setIsReordering] = useState(false);

  function renderTrailing(unit: (typeof units)[number], index: number) {
    if (isReordering) {
      const ids = units.map(({ id }) => id);
      return (
        <ReorderButtons
          name={unit.name}
          index={index}
          itemCount={ids.length}
          onMove={(toIndex) => reorderUnits(moveItem(ids, index, toIndex))}
        />
      );
    }
    if (unit.isPending) return <PendingBadge />;
    return unit.isArchived ? (
      <Badge label={t('organization.archived')} />
    ) : (
      <Icon name="chevron-right" />
    );
  }

  return (
    <Screen
      title={t(`organization.${kind}.title`)}
      scrolls={false}
      actions={
        units.length > 1 && (
          <Button
            variant="link"
            label={t(isReordering ? 'common.done' : 'organization.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
      footer={
        <Button
          label={t(`organization.${kind}.add`)}
          icon="plus"
          fill
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryList
        query={query}
        items={units}
        getKey={(unit) => unit.id}
        header={units.length > 0 && <Hint message={t(`organization.${kind}.hint`)} />}
        empty={{
          icon: unitIcons[kind],
          title: t(`organization.${kind}.emptyTitle`),
          message: t(`organization.${kind}.emptyMessage`),
        }}
        renderItem={(unit, index) => (
          <ItemCard
            title={unit.name}
            description={unit.timeZone && formatTimeZone(unit.timeZone)}
            leading={
              <IconTile name={unitIcons[kind]} tone={unit.isArchived ? 'neutral' : 'info'} />
            }
            trailing={renderTrailing(unit, index)}
            isSelected={unit.id === selectedId}
            onPress={unit.isStored && !isReordering ? () => onSelect(unit.id) : undefined}
          />
        )}
      />
      {isAdding && <NewUnitSheet kind={kind} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
