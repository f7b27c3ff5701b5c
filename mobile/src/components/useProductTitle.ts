import { getProductTitle, type Product } from '../domain/catalog';
import { useMarket } from '../queries/MarketProvider';
import { useSetting } from '../state/settings';

export function useProductTitle(product: Product): string {
  const language = useSetting('language');
  const { homeStore } = useMarket();
  return getProductTitle(product, language, homeStore?.countryCode ?? '');
}
