import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Holds the `onDismiss` of the modal that the enclosing window shows. */
const DismissContext = createContext<RefObject<(() => void) | undefined> | null>(null);

interface ModalWindowProps {
  /** Called by Android's back button. An outer window leaves it to the modal on display. */
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * A transparent native window above the app. iOS cannot present one while it dismisses another,
 * so wrap modals that follow each other in one outer `ModalWindow`, which they then share.
 */
export function ModalWindow({ onDismiss, children }: ModalWindowProps) {
  const outerDismissRef = use(DismissContext);
  const ownDismissRef = useRef(onDismiss);
  const dismissRef = outerDismissRef ?? ownDismissRef;

  useEffect(() => {
    if (onDismiss) {
      dismissRef.current = onDismiss;
    }
  }, [dismissRef, onDismiss]);

  if (outerDismissRef) {
    return children;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => dismissRef.current?.()}
    >
      <GestureHandlerRootView>
        <DismissContext value={dismissRef}>{children}</DismissContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
