import type { ReactElement } from 'react';

import { SquareButton } from '../../components/SquareButton';
import { StackHeader } from '../../components/StackHeader';
import { useBookmarkToggle } from '../../components/useBookmarkToggle';
import { useProductTitle } from '../../components/useProductTitle';
import { useToast } from '../../components/useToast';
import type { ReceivedListing } from '../../domain/catalog';
import type { PricedRow } from '../../domain/priceRows';
import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/ServicesContext';

interface ProductHeaderProps {
  received: ReceivedListing;
  leadRow: PricedRow | undefined;
  showsTitle: boolean;
}

export function ProductHeader({ received, leadRow, showsTitle }: ProductHeaderProps): ReactElement {
  const { t, formatMoney, getCountryName } = useLocale();
  const { links } = useServices();
  const showToast = useToast();
  const { isBookmarked, ...bookmarkAction } = useBookmarkToggle(received);
  const title = useProductTitle(received.listing.product);

  /** Quotes the store's own price, which is what the recipient finds behind the link. */
  function createShareMessage(): string {
    if (!leadRow) return title;

    const { offer, store } = leadRow;
    const summary = t('product.shareMessage', {
      title,
      price: formatMoney({ amount: offer.price, currency: offer.currency }),
      inCountry: getCountryName(store.countryCode, 'in'),
    });
    return offer.url ? `${summary}\n${offer.url}` : summary;
  }

  function share(): void {
    links
      .shareMessage(createShareMessage())
      .catch(() => showToast({ message: t('notices.shareFailed') }));
  }

  return (
    <StackHeader title={showsTitle ? title : undefined}>
      <SquareButton icon="share-variant-outline" label={t('product.share')} onPress={share} />
      <SquareButton {...bookmarkAction} color={isBookmarked ? 'primary' : 'text'} />
    </StackHeader>
  );
}
