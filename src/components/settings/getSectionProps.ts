import type { Selection } from '@/navigation/ListDetail';
import type { SettingsSection } from '@/navigation/routes/home';

/** The props of the row or card that opens `section`. */
export function getSectionProps({ selectedId, onSelect }: Selection, section: SettingsSection) {
  return { isSelected: selectedId === section, onPress: () => onSelect(section) };
}
