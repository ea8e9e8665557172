import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { buildUnitOptions } from '@/hooks/organization/useOrganization';
import type { Schemas } from '@/services/api/types';

interface StorePickerProps {
  stores: Schemas['Unit'][];
  store: Schemas['Unit'];
  onChange(storeId: string): void;
}

/** Unlike `FilterChip`, it offers no "All": shifts are planned for one store at a time. */
export function StorePicker({ stores, store, onChange }: StorePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.chip}>
      <Chip label={store.name} isSelected hasMenu onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('common.store')}
          options={buildUnitOptions(stores)}
          value={store.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 160 } });
