import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ScrollBody } from '../../components/ScrollBody';
import { canSuggest, splitMatches, type SearchInput } from '../../domain/searchInput';
import { useLocale } from '../../i18n/useLocale';
import { useSuggestions } from '../../queries/useSearch';
import { QueryRow } from './QueryRow';
import { SearchErrorRow } from './SearchErrorRow';
import { useDebouncedQuery } from './useDebouncedQuery';

const MAX_SUGGESTION_COUNT = 8;

const SUBMIT_ROWS = {
  text: { icon: 'arrow-right', labelKey: 'search.searchFor' },
  barcode: { icon: 'barcode', labelKey: 'search.openBarcode' },
  link: { icon: 'link-variant', labelKey: 'search.openLink' },
} as const;

interface SuggestionsProps {
  input: SearchInput;
  onSelect: (query: string) => void;
}

export function Suggestions({ input, onSelect }: SuggestionsProps): ReactElement {
  const { t } = useLocale();
  const isEnabled = canSuggest(input);
  const { data, isError } = useSuggestions(useDebouncedQuery(isEnabled ? input.query : ''));
  const suggestions = isEnabled ? (data?.suggestions.slice(0, MAX_SUGGESTION_COUNT) ?? []) : [];
  const { icon, labelKey } = SUBMIT_ROWS[input.kind];

  return (
    <ScrollBody>
      {isEnabled && isError && <SearchErrorRow />}
      <RowCard>
        <QueryRow icon={icon} onPress={() => onSelect(input.query)}>
          {t(labelKey, { query: input.query })}
        </QueryRow>
        {suggestions.map((suggestion) => (
          <QueryRow key={suggestion} icon="magnify" onPress={() => onSelect(suggestion)}>
            {splitMatches(suggestion, input.query).map(({ text, isMatch }, index) => (
              <AppText
                key={index}
                variant={isMatch ? 'bodyStrong' : 'body'}
                color={isMatch ? 'primary' : 'text'}
              >
                {text}
              </AppText>
            ))}
          </QueryRow>
        ))}
      </RowCard>
    </ScrollBody>
  );
}
