import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FormField } from '../../components/FormField';
import { Sheet, type SheetControl } from '../../components/Sheet';
import { getNationalCurrency } from '../../domain/countries';
import { MAX_CARD_FEE_PERCENT, parseCardFeePercent } from '../../domain/settings';
import { useLocale } from '../../i18n/useLocale';
import { useMarket } from '../../queries/MarketProvider';
import { useUpdateSettings } from '../../state/settings';

const MAX_FEE_LENGTH = 5;

export function CardFeeSheet({ onClose }: SheetControl): ReactElement {
  const { t, formatDecimal } = useLocale();
  const { pricing } = useMarket();
  const updateSettings = useUpdateSettings();
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState(
    pricing.cardFeePercent ? formatDecimal(pricing.cardFeePercent) : '',
  );
  const cardFeePercent = parseCardFeePercent(text);
  const currency = getNationalCurrency(pricing.deliveryCountryCode) ?? pricing.currency;

  function save(): void {
    if (cardFeePercent === null) return;
    updateSettings({ cardFeePercent });
    onClose();
  }

  return (
    <Sheet title={t('settings.cardFee')} fieldRef={fieldRef} onClose={onClose}>
      <FormField
        ref={fieldRef}
        label={t('settings.cardFeeLabel')}
        hint={t('settings.cardFeeHint', { currency })}
        error={
          cardFeePercent === null
            ? t('settings.cardFeeInvalid', { max: MAX_CARD_FEE_PERCENT })
            : null
        }
        value={text}
        placeholder="0"
        keyboardType="decimal-pad"
        maxLength={MAX_FEE_LENGTH}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <ActionButton label={t('common.save')} isDisabled={cardFeePercent === null} onPress={save} />
    </Sheet>
  );
}
