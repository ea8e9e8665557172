import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { countUnresolvedFlags, useStoreStatuses } from '@/hooks/hygiene/useStoreStatuses';
import type { HygieneView } from '@/navigation/routes/hygiene';

interface ViewSwitcherProps {
  view: HygieneView;
  storeId: string | undefined;
  onChange(view: HygieneView): void;
}

export function ViewSwitcher({ view, storeId, onChange }: ViewSwitcherProps) {
  const { t } = useTranslation();
  const { statuses } = useStoreStatuses();
  const count = countUnresolvedFlags(
    statuses.filter((status) => !storeId || status.storeId === storeId),
  );
  return (
    <View style={styles.switcher}>
      <SegmentedControl<HygieneView>
        label={t('hygiene.views.label')}
        value={view}
        onChange={onChange}
        options={[
          { value: 'today', label: t('hygiene.views.today') },
          { value: 'history', label: t('hygiene.views.history') },
          {
            value: 'flagged',
            label:
              count > 0
                ? t('hygiene.views.flaggedWithCount', { count })
                : t('hygiene.views.flagged'),
          },
        ]}
      />
    </View>
  );
}

interface StoreChipProps {
  storeId: string | undefined;
  onChange(storeId: string | undefined): void;
}

export function StoreChip({ storeId, onChange }: StoreChipProps) {
  const { t } = useTranslation();
  const { statuses } = useStoreStatuses();
  return (
    <View style={styles.chip}>
      <FilterChip
        label={t('hygiene.allStores')}
        options={statuses.map((status) => ({ value: status.storeId, label: status.storeName }))}
        value={storeId}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ switcher: { maxWidth: 420 }, chip: { maxWidth: 160 } });
