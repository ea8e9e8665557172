import { useTranslation } from 'react-i18next';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { TOTAL_WEIGHT } from '@/utils/weights';

interface WeightStepperProps {
  label: string;
  value: number;
  onChange(weight: number): void;
}

export function WeightStepper(props: WeightStepperProps) {
  const { t } = useTranslation();
  return (
    <NumberStepper
      {...props}
      min={1}
      max={TOTAL_WEIGHT}
      step={5}
      unit={t('evaluations.percentSign')}
    />
  );
}
