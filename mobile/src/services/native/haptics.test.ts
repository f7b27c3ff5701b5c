import { impactAsync, notificationAsync } from 'expo-haptics';

import { hapticsService } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('success is a success notification', () => {
  hapticsService.signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a selection is a light impact', () => {
  hapticsService.signalSelection();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
