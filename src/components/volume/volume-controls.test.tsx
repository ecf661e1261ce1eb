import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VolumeDial } from './volume-dial';
import { VolumeFader } from './volume-fader';

const FAST_VELOCITY = { velocityX: 500, velocityY: 0 };

beforeEach(() => jest.useFakeTimers());

function flushTimers() {
  return act(() => jest.advanceTimersByTimeAsync(20));
}

/** Calls one gesture callback; `fireGestureHandler` cannot pause in the middle of a drag. */
async function sendGestureEvent(callbackName, event = {}) {
  act(() => {
    getByGestureTestId('Volume').handlers[callbackName]({ ...FAST_VELOCITY, ...event });
  });
  await flushTimers();
}

function adjustVolume(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

// Each `to` is a little more than 10 % of the range from its `from`.
describe.each([
  { name: 'VolumeDial', Control: VolumeDial, from: { x: 150, y: 30 }, to: { x: 207, y: 44 } },
  { name: 'VolumeFader', Control: VolumeFader, from: { x: 100, y: 20 }, to: { x: 136, y: 20 } },
])('$name', ({ Control, from, to }) => {
  function renderControl(initialProps = {}) {
    const callbacks = { onChange: jest.fn(), onStep: jest.fn(), onLimit: jest.fn() };
    const createControl = (props) => (
      <Control
        label="Volume"
        variant="large"
        volumeRaw={52.5}
        maxRaw={98}
        limitRaw={65}
        stepRaw={0.5}
        unit="db"
        {...callbacks}
        {...props}
      />
    );
    render(createControl(initialProps));
    async function setProps(props) {
      screen.rerender(createControl(props));
      await flushTimers();
    }
    return { ...callbacks, setProps };
  }

  async function dragUpward() {
    await sendGestureEvent('onStart', from);
    await sendGestureEvent('onUpdate', to);
  }

  test.each([
    { props: {}, expected: 'minus 27.5 decibels' },
    { props: { isMuted: true }, expected: 'minus 27.5 decibels, muted' },
    { props: { volumeRaw: 65 }, expected: 'minus 15 decibels, at the limit' },
    { props: { volumeRaw: 70 }, expected: 'minus 10 decibels, above the limit' },
    { props: { volumeRaw: null }, expected: 'Unknown' },
  ])('speaks "$expected"', ({ props, expected }) => {
    renderControl(props);
    expect(screen.getByRole('adjustable', { name: 'Volume' })).toHaveAccessibilityValue({
      text: expected,
    });
  });

  test.each([
    { props: {}, expected: '−27.5' },
    { props: { isMuted: true }, expected: 'Muted' },
    { props: { volumeRaw: 70 }, expected: 'Above limit −15 dB' },
    { props: { isNightMode: true }, expected: 'Night limit −15 dB' },
  ])('shows "$expected"', ({ props, expected }) => {
    renderControl(props);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    { props: {}, actionName: 'increment', expected: [53] },
    { props: {}, actionName: 'decrement', expected: [52] },
    { props: { volumeRaw: 65 }, actionName: 'increment', expected: [] },
    { props: { volumeRaw: 70 }, actionName: 'increment', expected: [] },
    { props: { volumeRaw: 70 }, actionName: 'decrement', expected: [65] },
    { props: { volumeRaw: 65, canExceedLimit: true }, actionName: 'increment', expected: [65.5] },
    { props: { isDisabled: true }, actionName: 'increment', expected: [] },
  ])('$actionName with $props reports $expected', ({ props, actionName, expected }) => {
    const { onChange } = renderControl(props);
    adjustVolume(actionName);
    expect(onChange.mock.calls.flat()).toEqual(expected);
  });

  test('a touch without movement changes nothing', async () => {
    const { onChange } = renderControl();
    await sendGestureEvent('onStart', to);
    await sendGestureEvent('onUpdate', to);
    await sendGestureEvent('onFinalize');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a drag changes the volume relative to its starting value', async () => {
    const { onChange } = renderControl({ volumeRaw: 20 });
    await dragUpward();
    expect(onChange.mock.calls).toEqual([[30]]);
  });

  test('a change below the limit calls onStep', async () => {
    const { onStep } = renderControl();
    await dragUpward();
    expect(onStep).toHaveBeenCalledTimes(1);
  });

  test('reaching the limit calls onLimit', async () => {
    const { onLimit } = renderControl({ volumeRaw: 60 });
    await dragUpward();
    expect(onLimit).toHaveBeenCalledTimes(1);
  });

  test('a late report does not replace the dragged volume', async () => {
    const { setProps } = renderControl();
    await dragUpward();
    await sendGestureEvent('onUpdate', from);
    await setProps({ volumeRaw: 62.5 });
    expect(screen.getByText('−27.5')).toBeOnTheScreen();
  });

  test('shows a volume that another controller sets during a drag', async () => {
    const { setProps } = renderControl();
    await dragUpward();
    await setProps({ volumeRaw: 20 });
    expect(screen.getByText('−60.0')).toBeOnTheScreen();
  });

  test('continues a drag from a volume that another controller sets', async () => {
    const { onChange, setProps } = renderControl();
    await sendGestureEvent('onStart', from);
    await setProps({ volumeRaw: 20 });
    await sendGestureEvent('onUpdate', to);
    expect(onChange.mock.calls).toEqual([[30]]);
  });

  test('starts a drag from the end of the previous one before React has rendered', async () => {
    const { onChange } = renderControl({ volumeRaw: 20 });
    const { onStart, onUpdate, onFinalize } = getByGestureTestId('Volume').handlers;
    onStart(from);
    onUpdate({ ...FAST_VELOCITY, ...to });
    onFinalize();
    onStart(from);
    onUpdate({ ...FAST_VELOCITY, ...to });
    await flushTimers();
    expect(onChange.mock.calls).toEqual([[30], [40]]);
  });

  test('ignores a jump of the pointer to a second finger', async () => {
    const { onChange } = renderControl({ volumeRaw: 20 });
    await sendGestureEvent('onStart', from);
    await sendGestureEvent('onUpdate', { x: 270, y: 150 });
    expect(onChange).not.toHaveBeenCalled();
  });

  test('shows volumeRaw again when the drag ends', async () => {
    renderControl();
    await dragUpward();
    await sendGestureEvent('onFinalize');
    expect(screen.getByText('−27.5')).toBeOnTheScreen();
  });

  test('applies a limit that is lowered during a drag', async () => {
    const { onChange, setProps } = renderControl();
    await sendGestureEvent('onStart', from);
    await setProps({ limitRaw: 45 });
    await sendGestureEvent('onUpdate', to);
    expect(onChange.mock.calls).toEqual([[45]]);
  });

  test('reports nothing after it is disabled during a drag', async () => {
    const { onChange, setProps } = renderControl();
    await sendGestureEvent('onStart', from);
    await setProps({ isDisabled: true });
    await sendGestureEvent('onUpdate', to);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not resume a drag after it is enabled again', async () => {
    const { onChange, setProps } = renderControl();
    await sendGestureEvent('onStart', from);
    await setProps({ isDisabled: true });
    await setProps({ isDisabled: false });
    await sendGestureEvent('onUpdate', to);
    expect(onChange).not.toHaveBeenCalled();
  });
});
