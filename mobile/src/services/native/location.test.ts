import * as Location from 'expo-location';

import { locationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getLastPosition = Location.getLastKnownPositionAsync as jest.Mock;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const reverseGeocode = Location.reverseGeocodeAsync as jest.Mock;

const LONDON = { coords: { latitude: 51.507351, longitude: -0.127758 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  requestPermission.mockResolvedValue({ granted: true });
  getLastPosition.mockResolvedValue(LONDON);
  getCurrentPosition.mockResolvedValue(LONDON);
  reverseGeocode.mockResolvedValue([{ isoCountryCode: 'GB' }]);
});

test('the last known position is enough', async () => {
  expect(await locationService.detectCountryCode()).toBe('GB');
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('without a last position, the current one is read at the lowest accuracy', async () => {
  getLastPosition.mockResolvedValue(null);

  expect(await locationService.detectCountryCode()).toBe('GB');
  expect(getCurrentPosition).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Lowest });
});

test('the geocoder receives rounded coordinates', async () => {
  await locationService.detectCountryCode();

  expect(reverseGeocode).toHaveBeenCalledWith({ latitude: 51.51, longitude: -0.13 });
});

test('a denial reads no position', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await locationService.detectCountryCode()).toBeNull();
  expect(getLastPosition).not.toHaveBeenCalled();
});

test.each([
  ['no address', () => Promise.resolve([])],
  ['an address without a country', () => Promise.resolve([{ isoCountryCode: null }])],
  ['a rejection', () => Promise.reject(new Error('The geocoder is unavailable'))],
])('%s from the geocoder gives null', async (_description, geocode) => {
  reverseGeocode.mockImplementation(geocode);

  expect(await locationService.detectCountryCode()).toBeNull();
});

test.each([
  ['position', getLastPosition],
  ['geocoder', reverseGeocode],
])('a %s that never responds gives null after 8 s', async (_description, step) => {
  step.mockReturnValue(new Promise(() => {}));

  const detection = locationService.detectCountryCode();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await detection).toBeNull();
});

test('the time at the permission prompt does not count towards the timeout', async () => {
  requestPermission.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 30_000, { granted: true })),
  );

  const detection = locationService.detectCountryCode();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await detection).toBe('GB');
});
