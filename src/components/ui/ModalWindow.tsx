import { createContext, use, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const IsInsideWindowContext = createContext(false);

interface ModalWindowProps {
  /** Called by Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A transparent native window above the app. iOS cannot present one while it dismisses another,
 * so wrap modals that follow each other in one outer `ModalWindow`, which they then share.
 */
export function ModalWindow({ onDismiss, children }: ModalWindowProps) {
  if (use(IsInsideWindowContext)) {
    return children;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView>
        <IsInsideWindowContext value>{children}</IsInsideWindowContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
