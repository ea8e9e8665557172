import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@/utils/search';
import { Hint } from './Banner';
import { ChoiceRow } from './ChoiceRow';
import { Column } from './Layout';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const SEARCH_MIN_OPTION_COUNT = 12;
const MAX_VISIBLE_OPTION_COUNT = 40;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) => matchesSearch(label, search));
  return (
    <>
      {options.length >= SEARCH_MIN_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <Column gap={2}>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
      {matches.length === 0 && <Hint message={t('common.noMatches')} />}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Hint icon="search" message={t('common.searchForMore')} />
      )}
    </>
  );
}

export function OptionSheet<Value>({
  title,
  onClose,
  onChange,
  ...listProps
}: OptionListProps<Value> & { title: string; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        {...listProps}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
