import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { toastService } from './toast';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

test('the snackbar shows the message above the tab bar', () => {
  toastService.showToast({ message: 'Scan removed' }, 96);

  expect(Snackbar.show).toHaveBeenCalledWith(
    expect.objectContaining({ text: 'Scan removed', marginBottom: 96, action: undefined }),
  );
});

test('an action becomes the snackbar’s button', () => {
  const onPress = jest.fn();

  toastService.showToast({ message: 'Scan removed', action: { label: 'Undo', onPress } }, 96);

  expect(jest.mocked(Snackbar.show).mock.lastCall?.[0].action).toMatchObject({
    text: 'Undo',
    onPress,
  });
});

test('the message is announced on iOS only, since Android announces a snackbar', () => {
  toastService.showToast({ message: 'Scan removed' }, 96);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.select({ ios: [['Scan removed']], android: [] }),
  );
});
