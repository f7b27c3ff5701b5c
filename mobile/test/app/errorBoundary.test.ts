import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

describe('the error boundary', () => {
  async function crashScanScreen() {
    const { camera } = await renderApp();
    await pressButton('Bookmark Desk Lamp');
    camera.Scanner = () => {
      throw new Error('The scanner failed to render');
    };
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await openTab('Scan');
    consoleError.mockRestore();
  }

  test('replaces a screen that throws', async () => {
    await crashScanScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('leads back to the deals, with the bookmarks intact', async () => {
    await crashScanScreen();

    await pressButton('Back to the start');

    expect(screen.getByLabelText('Remove bookmark for Desk Lamp')).toBeOnTheScreen();
  });
});
