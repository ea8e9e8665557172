import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Schemas } from '@/services/api/types';

const exampleKeys = ['station', 'allergens', 'punctuality', 'waste', 'coaching'] as const;

interface GoalIdeasSheetProps {
  previousGoals: Schemas['Goal'][];
  onPick(text: string): void;
  onClose(): void;
}

export function GoalIdeasSheet({ previousGoals, onPick, onClose }: GoalIdeasSheetProps) {
  const { t } = useTranslation();
  const groups = [
    { title: t('evaluations.goals.previous'), texts: previousGoals.map(({ text }) => text) },
    {
      title: t('evaluations.goals.examples'),
      texts: exampleKeys.map((key) => t(`evaluations.goals.exampleTexts.${key}`)),
    },
  ].filter(({ texts }) => texts.length > 0);

  return (
    <Sheet
      title={t('evaluations.goals.ideasTitle')}
      subtitle={t('evaluations.goals.ideasSubtitle')}
      onClose={onClose}
    >
      {groups.map(({ title, texts }) => (
        <ListGroup key={title} title={title}>
          {texts.map((text, index) => (
            <ListRow
              key={index}
              title={text}
              trailing={<Icon name="plus-circle" color="accent" />}
              hidesChevron
              onPress={() => {
                onClose();
                onPick(text);
              }}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
