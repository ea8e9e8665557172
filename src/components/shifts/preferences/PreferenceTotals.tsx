import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { DayPreference } from '@/utils/shifts';
import { preferenceKinds, preferenceStyles } from '../preferenceStyles';

export function PreferenceTotals({ answers }: { answers: DayPreference[] }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {preferenceKinds.map((kind) => (
        <ListRow
          key={kind}
          title={t(`shifts.kinds.${kind}`)}
          leading={
            <IconTile
              name={preferenceStyles[kind].icon}
              tone={preferenceStyles[kind].tone}
              size={32}
            />
          }
          trailing={
            <Text variant="section">{answers.filter((answer) => answer.kind === kind).length}</Text>
          }
        />
      ))}
    </ListGroup>
  );
}
