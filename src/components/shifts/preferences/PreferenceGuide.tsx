import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ChipGroup } from '../ChipGroup';

interface PreferenceGuideProps {
  dayCount: number;
  blankCount: number;
  /** Absent when last month's pattern would fill no day. */
  onApplyPattern?(): void;
  onSelectBlank(): void;
}

/** The progress, the instructions and the shortcuts that answer many days at once. */
export function PreferenceGuide({
  dayCount,
  blankCount,
  onApplyPattern,
  onSelectBlank,
}: PreferenceGuideProps) {
  const { t } = useTranslation();
  const answeredCount = dayCount - blankCount;
  return (
    <Column>
      <ProgressBar
        showsLabel
        label={t('shifts.preferences.answered', { part: answeredCount, total: dayCount })}
        fraction={answeredCount / dayCount}
      />
      <Hint icon="edit-3" message={t('shifts.preferences.instructions')} />
      {blankCount > 0 && (
        <ChipGroup>
          {onApplyPattern && (
            <Chip
              label={t('shifts.preferences.usePattern')}
              icon="repeat"
              onPress={onApplyPattern}
            />
          )}
          <Chip label={t('shifts.preferences.selectBlank')} onPress={onSelectBlank} />
        </ChipGroup>
      )}
    </Column>
  );
}
