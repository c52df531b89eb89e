import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, Platform } from 'react-native';
import { getPresentationDelayMs, recordDismissal } from '@/services/presentation';
import { pushModal } from '@/stores/modals';
import { Backdrop } from './Backdrop';
import { ToastLayer } from './ToastLayer';

interface AppModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const FADE_IN_MS = 150;

function PresentedModal({ label, onClose, children }: AppModalProps): ReactElement {
  const modalId = useId();
  useEffect(() => {
    // iOS would bring the keyboard back for the covered field when the modal closes.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    const removeModal = pushModal(modalId);
    return () => {
      removeModal();
      recordDismissal('modal');
    };
  }, [modalId]);
  // Not `animationType`: iOS can leave a modal stuck on screen if it unmounts during its native transition.
  const [opacity] = useState(() => new Animated.Value(Platform.OS === 'web' ? 1 : 0));
  useEffect(() => {
    if (Platform.OS !== 'web')
      Animated.timing(opacity, { toValue: 1, duration: FADE_IN_MS, useNativeDriver: true }).start();
  }, [opacity]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View style={{ flex: 1, opacity }}>
        <Backdrop onPress={onClose} />
        {children}
        <ToastLayer modalId={modalId} />
      </Animated.View>
    </Modal>
  );
}

/** A full-window modal over a backdrop. It is open while it is rendered. */
export function AppModal(props: AppModalProps): ReactElement | null {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (canPresent) return;
    const timer = setTimeout(() => setCanPresent(true), getPresentationDelayMs());
    return () => clearTimeout(timer);
  }, [canPresent]);
  // Android dismisses the modal of a screen that another covers, and shows it again only if it is remounted.
  const isScreenDetached = !useIsFocused() && Platform.OS === 'android';
  return canPresent && !isScreenDetached ? <PresentedModal {...props} /> : null;
}
