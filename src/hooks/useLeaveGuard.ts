import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

export interface LeaveGuard {
  /** True while a navigation waits for `confirmLeave` or `cancelLeave`. */
  isConfirmationOpen: boolean;
  cancelLeave(): void;
  confirmLeave(): void;
  /** Call before the navigation that follows a save, so that it needs no confirmation. */
  allowLeave(): void;
}

/** Intercepts every navigation that removes the screen, Android's back button included, while `hasUnsavedWork`. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, ({data: {action}}) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isConfirmationOpen: pendingAction !== undefined,
    cancelLeave: () => setPendingAction(undefined),
    confirmLeave: () => pendingAction && navigation.dispatch(pendingAction),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
