import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '../contexts/ThemeContext';

interface ModalLayerProps extends PropsWithChildren {
  title: string;
  /** Called by Android's Back. */
  onRequestClose(): void;
}

/** A modal is a window of its own, so it needs its own gesture root and colour variables. */
export function ModalLayer({ title, onRequestClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>
        <ThemeScope className="flex-1">{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
