import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { HygieneView } from '@/navigation/routes/hygiene';
import type { Schemas } from '@/services/api/types';

interface ViewSwitcherProps {
  view: HygieneView;
  unresolvedFlagCount: number;
  onChange(view: HygieneView): void;
}

export function ViewSwitcher({ view, unresolvedFlagCount: count, onChange }: ViewSwitcherProps) {
  const { t } = useTranslation();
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
  statuses: Schemas['HygieneStoreStatus'][];
  storeId: string | undefined;
  onChange(storeId: string | undefined): void;
}

export function StoreChip({ statuses, storeId, onChange }: StoreChipProps) {
  const { t } = useTranslation();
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
