import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { ToastView, type Toast } from './toast-view';
import { announceMessage } from './use-announcement';

const DISPLAY_DURATION_MS = 5000;
const DISPLAY_DURATION_WITH_ACTION_MS = 10_000;

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastElementContext = createContext<ReactNode>(null);
const SetModalCountContext = createContext<(update: (count: number) => number) => void>(() => {});

function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardHeight;
}

/** Shows one toast at a time; a new one replaces it. Needs a `SafeAreaProvider` above it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(Toast & { id: number }) | null>(null);
  const [modalCount, setModalCount] = useState(0);
  const lastIdRef = useRef(0);
  const keyboardHeight = useKeyboardHeight();

  const showToast = useCallback<ShowToast>((newToast) => {
    lastIdRef.current += 1;
    setToast({ ...newToast, id: lastIdRef.current });
    announceMessage(newToast.message);
  }, []);

  useEffect(() => {
    if (toast === null) return;
    const durationMs = toast.action ? DISPLAY_DURATION_WITH_ACTION_MS : DISPLAY_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastElement = toast && (
    <ToastView
      key={toast.id}
      toast={toast}
      keyboardHeight={keyboardHeight}
      onDismiss={() => setToast(null)}
    />
  );
  return (
    <ShowToastContext value={showToast}>
      <SetModalCountContext value={setModalCount}>
        <ToastElementContext value={toastElement}>{children}</ToastElementContext>
      </SetModalCountContext>
      {modalCount === 0 && toastElement}
    </ShowToastContext>
  );
}

/** Moves the toast into a `Modal`, which on Android is a separate window above the app's own. */
export function ModalToastOutlet(): ReactNode {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
  return useContext(ToastElementContext);
}

/** Returns `showToast`, whose identity never changes. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (showToast === null) throw new Error('useToast must be called below a ToastProvider');
  return showToast;
}
