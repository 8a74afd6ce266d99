import type {ReactElement, ReactNode} from 'react';

import {ToastProvider} from 'components/layout/Toast';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {waitForWrites} from 'store/persistence';

/** Connects `ToastProvider` to the state of the device's writes. */
export function AppToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(state => state.storage.hasWriteFailed);
  return (
    <ToastProvider
      hasWriteFailed={hasWriteFailed}
      waitForWrites={() => dispatch(waitForWrites())}>
      {children}
    </ToastProvider>
  );
}
