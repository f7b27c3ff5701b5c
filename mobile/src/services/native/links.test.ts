import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import { linkService } from './links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const openBrowser = openBrowserAsync as jest.Mock;

test('closing the browser is not a failure', async () => {
  openBrowser.mockResolvedValue({ type: 'cancel' });

  await expect(linkService.openUrl('https://shop.example/p/1')).resolves.toBeUndefined();
  expect(openBrowser).toHaveBeenCalledWith('https://shop.example/p/1');
});

test('a phone without a browser rejects', async () => {
  openBrowser.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(linkService.openUrl('https://shop.example/p/1')).rejects.toThrow(/No matching/);
});

test('a shared link is in the message, since Android drops the url option', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await linkService.shareMessage('Kettle https://shop.example/p/1');

  expect(share).toHaveBeenCalledWith({ message: 'Kettle https://shop.example/p/1' });
});

test('the system settings open through Linking', async () => {
  await linkService.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
