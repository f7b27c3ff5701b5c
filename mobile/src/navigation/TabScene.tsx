import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { MarketContext, useMarket } from '../queries/MarketProvider';

/**
 * Gives a hidden tab the market that it last showed, so that it does not render again each minute
 * and with each setting. `freezeOnBlur` would also keep Scan from unmounting the camera.
 */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const market = useMarket();
  const isFocused = useIsFocused();
  const [shownMarket, setShownMarket] = useState(market);
  if (isFocused && shownMarket !== market) setShownMarket(market);

  return <MarketContext value={shownMarket}>{children}</MarketContext>;
}
