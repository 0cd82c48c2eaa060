import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Animated,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  PixelRatio,
  Platform,
} from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Screen } from '../../src/ui/layout/Screen';
import { getRevealingOffset } from '../../src/ui/layout/scroll-into-view';
import { useAnimatedNumber } from '../../src/ui/motion';
import { Text } from '../../src/ui/Text';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function renderScreen(navigationBar) {
  render(
    <SafeAreaFrameContext value={WINDOW}>
      <SafeAreaInsetsContext value={INSETS}>
        <Screen navigationBar={navigationBar} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
}

function fireLayout(view, height) {
  fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout: { ...WINDOW, height } } });
}

test.each([
  ['header', { paddingTop: 0, paddingBottom: 34 }],
  ['tabBar', { paddingTop: 47, paddingBottom: 0 }],
  ['none', { paddingTop: 47, paddingBottom: 34 }],
])('a screen with navigationBar "%s" pads the uncovered safe areas', (navigationBar, expected) => {
  renderScreen(navigationBar);

  expect(screen.root).toHaveStyle(expected);
});

test('a modal’s content ends at the top of the keyboard', async () => {
  renderScreen('header');
  const content = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireLayout(screen.root, 730);
  fireLayout(content, 730 - INSETS.bottom);
  const eventType = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  await act(async () => {
    DeviceEventEmitter.emit(eventType, {
      endCoordinates: { screenY: WINDOW.height - 300, height: 300 },
    });
  });

  expect(content).toHaveStyle({ paddingBottom: 300 - INSETS.bottom });
});

test.each([
  ['below the viewport', 700, 366],
  ['above the viewport', 150, 54],
  ['inside the viewport', 300, 200],
])('a field %s at %i is revealed at offset %i', (_position, top, expected) => {
  expect(getRevealingOffset({ top, height: 50 }, { top: 200, height: 400 })).toBe(expected);
});

describe('at 200% text size', () => {
  function renderText(variant) {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(2);
    return render(<Text variant={variant}>Guests</Text>).getByText('Guests');
  }

  test('body text is scaled by the system', () => {
    expect(renderText('body')).toHaveProp('allowFontScaling', true);
  });

  test('a headline stops growing, together with its line height', () => {
    expect(renderText('headline')).toHaveStyle({ fontSize: 48, lineHeight: 57.6 });
  });
});

test.each([
  [true, 0],
  [false, 450],
])('with Reduce Motion %s, a number changes in %i ms', async (isMotionReduced, duration) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  const startAnimation = jest.spyOn(Animated, 'timing');
  const { rerender, unmount } = renderHook(useAnimatedNumber, { initialProps: 1 });
  await act(AccessibilityInfo.isReduceMotionEnabled);

  rerender(2);

  expect(startAnimation.mock.lastCall[1]).toMatchObject({ toValue: 2, duration });
  unmount();
});
