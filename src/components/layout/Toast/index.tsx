import {
  createContext,
  useCallback,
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

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns a function that shows a brief message over the header. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{message: string}>();
  const showToast = useCallback((message: string) => setToast({message}), []);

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
