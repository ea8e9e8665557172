import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useCriteriaTemplate } from '@/hooks/criteria/useCriteriaTemplate';
import { normalizeTitle, type Criterion } from '@/utils/criteria';

interface TemplateCriterionPickerProps {
  /** The set's criteria, which are not offered again. */
  usedCriteria: Criterion[];
  onPick(criterion: Criterion): void;
}

export function TemplateCriterionPicker({ usedCriteria, onPick }: TemplateCriterionPickerProps) {
  const { t } = useTranslation();
  const sets = useCriteriaTemplate().data?.sets;
  const [isOpen, setIsOpen] = useState(false);
  const criteriaByTitle = new Map(
    sets
      ?.flatMap(({ criteria }) => criteria)
      .map((criterion) => [normalizeTitle(criterion.title), criterion]),
  );
  for (const { title } of usedCriteria) criteriaByTitle.delete(normalizeTitle(title));

  return (
    <>
      <Button
        variant="tinted"
        icon="layout"
        label={t('criteria.criterion.fromTemplate')}
        needsConnection={!sets}
        isDisabled={!sets}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('criteria.criterion.fromTemplate')}
          options={[...criteriaByTitle].map(([value, { title, description }]) => ({
            value,
            label: title,
            description,
          }))}
          value=""
          onChange={(title) => {
            const criterion = criteriaByTitle.get(title);
            if (criterion) onPick(criterion);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
