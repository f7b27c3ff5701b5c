import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { parseSearchInput, type SearchInput } from '../../domain/searchInput';
import { useOpenProduct } from '../../navigation/useOpenProduct';
import { recordSearch } from '../../state/recentSearches';
import { useUserData } from '../../state/userData';

/** A change that adds at least this many characters is a paste, not a keystroke or an autocorrection. */
const MIN_PASTE_LENGTH = 12;

interface SearchForm {
  text: string;
  input: SearchInput | null;
  /** The input whose results are shown; null while the user edits the text. */
  submittedInput: SearchInput | null;
  changeText: (text: string) => void;
  submitText: (text: string) => void;
  clearText: () => void;
}

export function useSearchForm(): SearchForm {
  const { recentSearches } = useUserData();
  const openProduct = useOpenProduct();
  const [text, setText] = useState('');
  const [submittedInput, setSubmittedInput] = useState<SearchInput | null>(null);

  function submitText(newText: string): void {
    const input = parseSearchInput(newText);
    if (!input) return;

    Keyboard.dismiss();
    setText(newText);
    if (input.kind !== 'link') recordSearch(recentSearches, input.query);
    if (input.kind === 'barcode') {
      openProduct({ barcode: input.query });
    } else {
      setSubmittedInput(input);
    }
  }

  function changeText(newText: string): void {
    const isPaste = Math.abs(newText.length - text.length) >= MIN_PASTE_LENGTH;
    setText(newText);
    setSubmittedInput(null);
    if (isPaste && parseSearchInput(newText)?.kind === 'link') submitText(newText);
  }

  const clearText = useCallback(() => {
    setText('');
    setSubmittedInput(null);
  }, []);

  // Android's back button leaves the results before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (!submittedInput) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearText();
        return true;
      });
      return () => subscription.remove();
    }, [submittedInput, clearText]),
  );

  return { text, input: parseSearchInput(text), submittedInput, changeText, submitText, clearText };
}
