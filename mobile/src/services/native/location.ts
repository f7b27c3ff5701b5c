import * as Location from 'expo-location';
import round from 'lodash/round';

import { HOUR_MS } from '../../domain/time';
import type { LocationService } from '../services';

const LOOKUP_TIMEOUT_MS = 8000;
/** About 1 km. Geocoding goes through the system vendor, which needs no more than that. */
const COORDINATE_DECIMALS = 2;

async function lookUpCountryCode(): Promise<string | null> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: HOUR_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest }));
  const [address] = await Location.reverseGeocodeAsync({
    latitude: round(coords.latitude, COORDINATE_DECIMALS),
    longitude: round(coords.longitude, COORDINATE_DECIMALS),
  });
  return address?.isoCountryCode?.toUpperCase() ?? null;
}

async function detectCountryCode(): Promise<string | null> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return null;

    const timeout = new Promise<null>((resolve) => {
      timeoutId = setTimeout(() => resolve(null), LOOKUP_TIMEOUT_MS);
    });
    return await Promise.race([lookUpCountryCode(), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
}

export const locationService: LocationService = { detectCountryCode };
