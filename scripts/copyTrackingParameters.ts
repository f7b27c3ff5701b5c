// The phone may strip only the link parameters that the server ignores, so both use one list.
import { copyFileSync } from 'node:fs';

copyFileSync(
  'server/internal/storelink/tracking_parameters.json',
  'mobile/src/domain/trackingParameters.generated.json',
);
