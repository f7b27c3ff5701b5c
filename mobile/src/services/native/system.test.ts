import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { systemService } from './system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'sv' }, { languageCode: null }, { languageCode: 'de' }],
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

test('the version is that of the Expo configuration', () => {
  expect(systemService.appVersion).toBe('1.2.3');
});

test('the device languages keep their order and omit a locale without one', () => {
  expect(systemService.getDeviceLanguages()).toEqual(['sv', 'de']);
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the colour scheme to %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  systemService.applyTheme(preference, '#101820');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('a theme colours the root view', () => {
  systemService.applyTheme('dark', '#101820');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#101820');
});
