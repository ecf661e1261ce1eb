import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ActionMenu } from './action-menu';
import { Banner } from './banner';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { PromptDialog } from './prompt-dialog';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { ToastProvider, useToast } from './toast';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ToastProvider>
        <Screen>{children}</Screen>
      </ToastProvider>
    </SafeAreaInsetsContext>
  );
}

const renderInApp = (element) => render(element, { wrapper: Providers });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pressBackdrop = () => fireEvent(screen.getByTestId('dialog-backdrop'), 'responderRelease');

function listAnnouncements() {
  const announceMock = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  return announceMock.mock.calls.map(([message]) => message);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  { isFocused: true, expected: ['Receiver unreachable'] },
  { isFocused: false, expected: [] },
])(
  'a Banner announces $expected when its screen has isFocused $isFocused',
  ({ isFocused, expected }) => {
    render(
      <NavigationContext value={{ isFocused: () => isFocused }}>
        <Banner tone="danger" title="Receiver unreachable" />
      </NavigationContext>,
    );
    expect(listAnnouncements()).toEqual(expected);
  },
);

describe('toast', () => {
  function ToastButton({ action }) {
    const showToast = useToast();
    return <Button label="Delete" onPress={() => showToast({ message: 'Deleted', action })} />;
  }

  test('is announced', () => {
    renderInApp(<ToastButton />);
    pressButton('Delete');
    expect(listAnnouncements()).toEqual(['Deleted']);
  });

  test('disappears after 5 s', () => {
    renderInApp(<ToastButton />);
    pressButton('Delete');
    const toast = screen.getByRole('alert');
    act(() => jest.advanceTimersByTime(5000));
    expect(toast).not.toBeOnTheScreen();
  });

  test('runs its action', () => {
    const onPress = jest.fn();
    renderInApp(<ToastButton action={{ label: 'Undo', onPress }} />);
    pressButton('Delete');
    pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('appears only inside an open dialog', () => {
    renderInApp(
      <>
        <ToastButton />
        <ConfirmDialog isVisible title="Remove?" confirmLabel="Remove" />
      </>,
    );
    pressButton('Delete');
    const dialog = within(screen.UNSAFE_getByType(Modal));
    expect(dialog.getByRole('alert')).toBe(screen.getByRole('alert'));
  });
});

test('Sheet shows its title as a heading', () => {
  renderInApp(<Sheet title="Input" />);
  expect(screen.getByRole('heading', { name: 'Input' })).toBeOnTheScreen();
});

test('Android back cancels a ConfirmDialog', () => {
  const onCancel = jest.fn();
  renderInApp(
    <ConfirmDialog isVisible title="Remove?" confirmLabel="Remove" onCancel={onCancel} />,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a press on the backdrop closes an ActionMenu', () => {
  const onClose = jest.fn();
  renderInApp(<ActionMenu isVisible title="Scene" items={[]} onClose={onClose} />);
  pressBackdrop();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('ActionMenu closes before it runs an item', () => {
  const calls = [];
  const items = [{ label: 'Edit', onPress: () => calls.push('edit') }];
  renderInApp(
    <ActionMenu isVisible title="Scene" items={items} onClose={() => calls.push('close')} />,
  );
  pressButton('Edit');
  expect(calls).toEqual(['close', 'edit']);
});

describe('PromptDialog', () => {
  function renderPromptWithText(text) {
    const callbacks = { onSubmit: jest.fn(), onCancel: jest.fn() };
    renderInApp(
      <PromptDialog isVisible title="Rename" label="Name" maxLength={8} {...callbacks} />,
    );
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    return callbacks;
  }

  test('submits trimmed text', () => {
    const { onSubmit } = renderPromptWithText(' Patio ');
    pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith('Patio');
  });

  test('counts an emoji as one character', () => {
    renderPromptWithText('Patio 🍿🎬');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test.each(['  ', 'Upstairs bedroom'])('disables Save for "%s"', (text) => {
    renderPromptWithText(text);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps typed text when the backdrop is pressed', () => {
    const { onCancel } = renderPromptWithText('Patio');
    pressBackdrop();
    expect(onCancel).not.toHaveBeenCalled();
  });
});
