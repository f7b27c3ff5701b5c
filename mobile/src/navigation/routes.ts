import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ProductReference } from '../domain/catalog';

export type TabParamList = {
  Deals: undefined;
  Search: { shouldFocusField?: boolean } | undefined;
  Scan: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CountryPicker: { notice?: string } | undefined;
  ConfirmMarket: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Product: ProductReference;
  About: undefined;
  Licenses: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
