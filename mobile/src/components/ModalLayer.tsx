import { use, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalToastContext } from './overlays';

type ModalLayerProps = { label: string; onClose(): void; children: ReactNode };

/** Covers the app, holds focus and answers Android's back button. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        {children}
        {use(ModalToastContext)}
      </GestureHandlerRootView>
    </Modal>
  );
}
