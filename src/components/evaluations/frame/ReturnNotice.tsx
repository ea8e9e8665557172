import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Evaluation } from '@/utils/evaluationSteps';

export function ReturnNotice({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useTranslation();
  const event = evaluation.events.filter(({ action }) => action === 'sent_back').at(-1);
  if (!evaluation.returnReason || !event) return null;
  return (
    <Banner
      tone="danger"
      icon="corner-up-left"
      title={t('evaluations.sendBack.sentBackBy', { name: event.actorName })}
      message={evaluation.returnReason}
    />
  );
}
