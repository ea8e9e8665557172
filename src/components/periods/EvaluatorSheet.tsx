import { useTranslation } from 'react-i18next';
import { OptionList } from '@/components/ui/OptionSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useEvaluatorOptions } from '@/hooks/periods/useParticipants';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';

type Evaluator = Schemas['EvaluatorOption'];

interface EvaluatorSheetProps extends SheetProps {
  periodId: string;
  /** Limits the managers to this store's. */
  storeId?: string;
  value?: string;
  isOffered?(evaluator: Evaluator): boolean;
  onChange(evaluator: Evaluator): void;
}

export function EvaluatorSheet(props: EvaluatorSheetProps) {
  const { periodId, storeId, value, isOffered = () => true, onChange, ...sheetProps } = props;
  const { t } = useTranslation();
  const query = useEvaluatorOptions(periodId, storeId);

  const buildOption = ({ id, name, role, unfinishedCount }: Evaluator) => ({
    value: id,
    label: name,
    description: joinDetails(
      t(`common.roles.${role}`),
      t('periods.people.workload', { count: unfinishedCount }),
    ),
  });

  function selectEvaluator(id: string | undefined) {
    const evaluator = query.data?.items.find((item) => item.id === id);
    sheetProps.onClose();
    if (evaluator) onChange(evaluator);
  }

  return (
    <Sheet {...sheetProps}>
      <QueryView query={query}>
        {({ items }) => (
          <OptionList
            options={items.filter(isOffered).map(buildOption)}
            value={value}
            onChange={selectEvaluator}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
