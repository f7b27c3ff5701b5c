import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FormField } from '../../components/FormField';
import { Sheet, type SheetControl } from '../../components/Sheet';
import { parseTypedBarcode } from '../../domain/barcode';
import { useLocale } from '../../i18n/useLocale';

const MAX_CODE_LENGTH = 24;

interface TypeCodeSheetProps extends SheetControl {
  onSubmit: (barcode: string) => void;
}

export function TypeCodeSheet({ onSubmit, onClose }: TypeCodeSheetProps): ReactElement {
  const { t } = useLocale();
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  function submit(): void {
    const barcode = parseTypedBarcode(text);
    if (barcode === null) {
      setIsInvalid(true);
      return;
    }
    onClose();
    onSubmit(barcode);
  }

  return (
    <Sheet title={t('scan.typeCode')} fieldRef={fieldRef} onClose={onClose}>
      <FormField
        ref={fieldRef}
        label={t('scan.codeLabel')}
        hint={t('scan.codeHint')}
        error={isInvalid ? t('scan.codeInvalid') : null}
        value={text}
        keyboardType="number-pad"
        maxLength={MAX_CODE_LENGTH}
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      <ActionButton label={t('scan.compare')} onPress={submit} />
    </Sheet>
  );
}
