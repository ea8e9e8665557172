import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoField } from '@/components/media/PhotoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import {
  decideIsOk,
  MAX_NOTE_LENGTH,
  needsReading,
  type CheckFormValues,
} from '@/forms/hygieneCheckForm';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatLimit } from '@/utils/temperature';
import { ResultBadge } from './ResultList';
import { ResultPicker } from './ResultPicker';
import { TemperatureInput } from './TemperatureInput';

/** "-1" on the way to "-18" is past a freezer's limit, so a reading is evaluated once typing pauses. */
const READING_DEBOUNCE_MS = 600;

interface AnswerCardProps {
  control: Control<CheckFormValues>;
  index: number;
  isInline: boolean;
  onPhotoSavingChange(isSaving: boolean): void;
}

export function AnswerCard({ control, index, isInline, onPhotoSavingChange }: AnswerCardProps) {
  const { t } = useTranslation();
  const answer = useWatch({ control, name: `answers.${index}` });
  // A failed submit focuses the first field in registration order, so each is registered even while hidden.
  const ok = useController({ control, name: `answers.${index}.ok` });
  const reading = useController({ control, name: `answers.${index}.reading` });
  const {
    field: { ref: noteRef, onChange: changeNote },
    fieldState: { error: noteError },
  } = useController({ control, name: `answers.${index}.note` });
  const photos = useController({ control, name: `answers.${index}.photoPaths` });

  const { label, temperature } = answer.item;
  const debouncedReading = useDebouncedValue(answer.reading, READING_DEBOUNCE_MS);
  const isOk = decideIsOk({ ...answer, reading: debouncedReading });
  const showsInput = needsReading(answer);
  const Layout = isInline ? Row : Column;

  return (
    <Card edge={isOk === null ? undefined : isOk ? 'success' : 'danger'}>
      <Layout gap={12}>
        <Row fill={isInline} gap={12}>
          <Column gap={2} fill>
            <Text variant="cardTitle">{label}</Text>
            {temperature && <Text color="secondary">{formatLimit(temperature)}</Text>}
          </Column>
          {temperature && isOk !== null && <ResultBadge isOk={isOk} />}
        </Row>
        <Column gap={8} style={isInline && styles.inlineControls}>
          {!temperature && (
            <ResultPicker
              name={label}
              value={answer.ok}
              isInvalid={ok.fieldState.invalid}
              onChange={ok.field.onChange}
            />
          )}
          {temperature && showsInput && (
            <TemperatureInput
              control={control}
              name={`answers.${index}.reading`}
              label={label}
              unit={temperature.unit}
              placeholder={t('hygiene.temperature.placeholder')}
            />
          )}
          <FieldError message={(showsInput ? reading : ok).fieldState.error?.message} />
          {temperature && (!showsInput || answer.reading === '') && (
            <Row justify={isInline ? 'flex-end' : 'flex-start'} style={styles.readingSwitch}>
              <Button
                variant="link"
                label={t(`hygiene.checklist.${showsInput ? 'withoutReading' : 'withReading'}`)}
                onPress={() => ok.field.onChange(showsInput ? false : null)}
              />
            </Row>
          )}
        </Column>
      </Layout>
      {isOk === false && (
        <Layout gap={12} align={isInline ? 'flex-start' : undefined}>
          <Column fill={isInline}>
            <TextField
              ref={noteRef}
              value={answer.note}
              onChangeText={changeNote}
              error={noteError?.message}
              label={t('hygiene.checklist.note')}
              aria-label={t('hygiene.checklist.noteLabel', { name: label })}
              multiline
              minHeight={78}
              maxLength={MAX_NOTE_LENGTH}
            />
          </Column>
          <Column style={isInline && styles.inlineControls}>
            <PhotoField
              label={t('hygiene.checklist.photo')}
              value={answer.photoPaths}
              maxCount={1}
              onChange={photos.field.onChange}
              onSavingChange={onPhotoSavingChange}
            />
          </Column>
        </Layout>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineControls: { width: 280 },
  // The link's 44 pt target overhangs the space around it.
  readingSwitch: { marginTop: -8, marginBottom: -10 },
});
