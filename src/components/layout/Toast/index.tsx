import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from 'components/layout/Text';
import {colors, layoutStyles, radius, sizes, spacing} from 'theme';

const TOAST_DURATION_MS = 3500;

interface ToastOptions {
  /** The message says that a change is saved, so it appears only once that is true. */
  confirmsSave?: boolean;
}

type ShowToast = (message: string, options?: ToastOptions) => void;

interface Props {
  hasWriteFailed: boolean;
  /** Resolves once each change so far is written or has failed. */
  waitForWrites(): Promise<void>;
  children: ReactNode;
}

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns a function that shows a brief message over the header. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}

export function ToastProvider({
  hasWriteFailed,
  waitForWrites,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string} & ToastOptions>();

  const showToast: ShowToast = async (message, options) => {
    if (options?.confirmsSave) {
      await waitForWrites();
    }
    setToast({message, ...options});
  };

  if (toast?.confirmsSave && hasWriteFailed) {
    setToast(undefined);
  }

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            layoutStyles.overlay,
            styles.container,
            {paddingTop: Math.max(insets.top, spacing.md)},
          ]}>
          <View style={styles.toast}>
            <Text role="alert" variant="strong" isCentered>
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding leaves the header's buttons visible.
  container: {
    alignItems: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.md,
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    minHeight: sizes.control + spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});
