import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Modal} from 'react-native';

type ModalState = 'opening' | 'open';

/** Undefined outside a dialog. */
export const ModalStateContext = createContext<ModalState | undefined>(
  undefined,
);

interface Props {
  children: ReactNode;
  onClose(): void;
}

/** The native window of a dialog. */
export function DialogModal({children, onClose}: Props): ReactElement {
  const [state, setState] = useState<ModalState>('opening');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => setState('open')}
      onRequestClose={onClose}>
      <ModalStateContext value={state}>{children}</ModalStateContext>
    </Modal>
  );
}
