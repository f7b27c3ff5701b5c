import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { ReactTestInstance } from 'react-test-renderer';

import { TAB_ROLE } from '../src/components/tabRole';
import { advanceTime, flushUpdates } from './clock';
import { isOnScreen } from './screenQueries';
import type { TestServices } from './testServices';

type Name = string | RegExp;

const SWIPE_ANIMATION_MS = 1000;
const DELETE_BUTTON_WIDTH = 88;

export async function press(role: string, name: Name): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name): Promise<void> {
  return press('button', name);
}

/** Also selects a segment. */
export function openTab(name: string): Promise<void> {
  return press(TAB_ROLE, name);
}

/** Presses the card or row whose label starts with `title`. */
export function openProduct(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title},`));
}

export async function openHistory(): Promise<void> {
  await openTab('Saved');
  await openTab('History');
}

export async function toggleStore(country: string): Promise<void> {
  await openTab('Settings');
  await press('switch', country);
}

/** Selects `value` in the picker that the row `label` opens, and leaves its sheet open. */
export async function pickOption(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await flushUpdates();
}

export async function typeSearch(text: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushUpdates();
}

export async function submitSearch(text: string): Promise<void> {
  await typeSearch(text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await flushUpdates();
}

export async function typeIntoField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Delivers one camera frame for each of `codes`, before React can render again. */
export async function showToCamera(
  { camera }: TestServices,
  ...codes: (string | undefined)[]
): Promise<void> {
  const { scanner } = camera;
  if (!scanner) throw new Error('The scanner is not mounted');
  await act(async () => codes.forEach((code) => scanner.onRead(code)));
  await flushUpdates();
}

export async function scanBarcode(services: TestServices, code: string): Promise<void> {
  await openTab('Scan');
  await showToCamera(services, code);
}

export async function pullToRefresh(): Promise<void> {
  fireEvent(getOnlyVisible(screen.UNSAFE_getAllByType(RefreshControl)), 'refresh');
  await flushUpdates();
}

/** Scrolls a list of 20 rows, whose sizes come from the FlashList mock, to its end. */
export async function scrollToEnd(): Promise<void> {
  const scrollView = getOnlyVisible(screen.UNSAFE_getAllByType(ScrollView));
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: 1100 },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await flushUpdates();
}

/** Swipes the row whose label starts with `title` to the left, and presses the revealed button. */
export async function swipeToDelete(title: string): Promise<void> {
  const row = screen.getByRole('button', { name: new RegExp(`^${title},`) });
  const swipeable = getOnlyVisible(
    screen
      .UNSAFE_getAllByType(ReanimatedSwipeable)
      .filter((candidate) => candidate.findAll((node) => node === row).length > 0),
  );
  const [panDetector, tapDetector] = swipeable.findAllByType(GestureDetector);
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: DELETE_BUTTON_WIDTH } } });
  await act(async () =>
    fireGestureHandler(panDetector?.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -200 },
      { state: State.END, translationX: -200 },
    ]),
  );
  await advanceTime(SWIPE_ANIMATION_MS);
  const slidingView = tapDetector?.find((node) => typeof node.type === 'string');
  expect(slidingView && getAnimatedStyle(slidingView).transform).toEqual([
    { translateX: -DELETE_BUTTON_WIDTH },
  ]);
  fireEvent.press(within(swipeable).getByText('Delete', { includeHiddenElements: true }));
  await flushUpdates();
}

export async function pressToastAction({ toast }: TestServices, label: string): Promise<void> {
  const action = toast.showToast.mock.lastCall?.[0].action;
  if (action?.label !== label) throw new Error(`The last toast has no action "${label}"`);
  await act(async () => action.onPress());
  await flushUpdates();
}

function getOnlyVisible(elements: ReactTestInstance[]): ReactTestInstance {
  const [element, ...others] = elements.filter(isOnScreen);
  if (!element || others.length > 0) throw new Error('Expected exactly one visible element');
  return element;
}
