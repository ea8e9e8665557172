import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/TextField';
import { createPositionFormSchema, MAX_POSITION_COUNT } from '@/forms/shiftForms';
import { ChipGroup } from '../ChipGroup';

interface PositionsEditorProps {
  positions: string[];
  /** Resolves with false if the server refused the position. */
  onAdd(name: string): Promise<boolean>;
  onRemove(name: string): void;
}

export function PositionsEditor({ positions, onAdd, onRemove }: PositionsEditorProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createPositionFormSchema(positions)),
    defaultValues: { name: '' },
  });
  const submit = form.handleSubmit(async ({ name }) => {
    if (await onAdd(name)) form.reset();
  });

  return (
    <Card>
      {positions.length > 0 && (
        <ChipGroup>
          {positions.map((name) => (
            <Chip
              key={name}
              label={name}
              icon="x"
              accessibilityLabel={t('shifts.setup.removePosition', { name })}
              onPress={() => onRemove(name)}
            />
          ))}
        </ChipGroup>
      )}
      {positions.length < MAX_POSITION_COUNT && (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label={t('shifts.setup.newPosition')}
            placeholder={t('shifts.setup.positionPlaceholder')}
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={() => submit()}
          />
          <Button
            label={t('shifts.setup.addPosition')}
            icon="plus"
            variant="tinted"
            isCompact
            onPress={submit}
          />
        </>
      )}
    </Card>
  );
}
