import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StackHeader } from '../../components/StackHeader';
import { StoreChoiceList } from '../../components/StoreChoiceList';
import { useLocale } from '../../i18n/useLocale';
import type { RootStackParamList } from '../../navigation/routes';
import { useSelectInitialMarket } from './useSelectInitialMarket';

type CountryPickerScreenProps = NativeStackScreenProps<RootStackParamList, 'CountryPicker'>;

export function CountryPickerScreen({ route }: CountryPickerScreenProps): ReactElement {
  const { t } = useLocale();
  const selectMarket = useSelectInitialMarket();
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <AppText role="heading" variant="screenTitle">
          {t('firstRun.pickerTitle')}
        </AppText>
        <AppText color="secondaryText">
          {route.params?.notice ?? t('firstRun.pickerMessage')}
        </AppText>
        <StoreChoiceList onSelect={selectMarket} />
      </ScrollBody>
    </Screen>
  );
}
