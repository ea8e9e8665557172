import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { DraftStatus } from '@/hooks/evaluations/useDraftSync';

const appearances: Record<Exclude<DraftStatus, 'empty'>, Omit<BadgeProps, 'label'>> = {
  local: { tone: 'warning' },
  pending: { tone: 'neutral', icon: 'upload-cloud' },
  synced: { tone: 'success', icon: 'check' },
  conflict: { tone: 'danger', icon: 'alert-circle' },
};

export function DraftStatusBadge({ status }: { status: DraftStatus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {status !== 'empty' && (
        <Badge label={t(`evaluations.draft.statuses.${status}`)} {...appearances[status]} />
      )}
    </View>
  );
}

// Fits the longest label, so that a change of status never rewraps the header and moves the scores under a finger.
const styles = StyleSheet.create({ container: { minWidth: 112, alignItems: 'flex-end' } });
