import { useState } from 'react';

import type { Store } from '../domain/catalog';
import { isKnownCountry } from '../domain/countries';
import { useLocale } from '../i18n/useLocale';
import { useMarket } from '../queries/MarketProvider';
import { useServices } from '../services/ServicesContext';

/** `notice` tells the user why there is no store. */
type DetectionResult = { store: Store } | { notice: string };

interface MarketDetection {
  isDetecting: boolean;
  detectMarket: () => Promise<DetectionResult>;
}

export function useMarketDetection(): MarketDetection {
  const { t, getCountryName } = useLocale();
  const { location } = useServices();
  const { activeStores } = useMarket();
  const [isDetecting, setIsDetecting] = useState(false);

  async function detectMarket(): Promise<DetectionResult> {
    setIsDetecting(true);
    const countryCode = await location.detectCountryCode();
    setIsDetecting(false);

    const store = activeStores.find((candidate) => candidate.countryCode === countryCode);
    if (store) return { store };
    if (countryCode === null) return { notice: t('market.detectionFailed') };
    if (!isKnownCountry(countryCode)) return { notice: t('market.noStoreNearby') };
    return { notice: t('market.noStore', { inCountry: getCountryName(countryCode, 'in') }) };
  }

  return { isDetecting, detectMarket };
}
