import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput } from 'react-native';

import { MarketPill } from '../../components/MarketPill';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useLocale } from '../../i18n/useLocale';
import type { TabParamList } from '../../navigation/routes';
import { RecentSearches } from './RecentSearches';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';
import { useSearchForm } from './useSearchForm';

type SearchScreenProps = BottomTabScreenProps<TabParamList, 'Search'>;

export function SearchScreen({ route, navigation }: SearchScreenProps): ReactElement {
  const { t } = useLocale();
  const fieldRef = useRef<TextInput>(null);
  const { text, input, submittedInput, changeText, submitText, clearText } = useSearchForm();
  const shouldFocusField = route.params?.shouldFocusField;

  useEffect(() => {
    if (!shouldFocusField) return;
    clearText();
    fieldRef.current?.focus();
    navigation.setParams({ shouldFocusField: false });
  }, [shouldFocusField, clearText, navigation]);

  function renderBody(): ReactElement {
    if (submittedInput) return <SearchResults key={submittedInput.query} input={submittedInput} />;
    if (input) return <Suggestions input={input} onSelect={submitText} />;
    return <RecentSearches onSelect={submitText} />;
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.search')}>
        <MarketPill />
      </TabHeader>
      <SearchField
        ref={fieldRef}
        text={text}
        onChangeText={changeText}
        onSubmit={() => submitText(text)}
      />
      {/* Android does not resize an edge-to-edge window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {renderBody()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
