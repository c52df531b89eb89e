import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { RADIUS } from '@/constants/Layout';
import { hideToast } from '@/services/toast';
import { useMessages, type ToastMessage } from '@/stores/messages';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

interface ToastHostProps {
  position: 'top' | 'bottom';
}

const config = {
  default: ({ props: { tone, text } }: { props: ToastMessage }): ReactElement => (
    <Touchable onPress={hideToast} style={styles.toast}>
      <Notice tone={tone} text={text} icon={tone === 'success' ? 'check' : undefined} />
    </Touchable>
  ),
};

export default function ToastHost({ position }: ToastHostProps): ReactElement {
  const toast = useMessages((state) => state.toast);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (toast) Toast.show({ type: 'default', props: toast, position, useModal: false, autoHide: false });
    else Toast.hide();
  }, [toast, position]);
  return (
    <ToastManager
      config={config}
      useModal={false}
      showProgressBar={false}
      topOffset={top + 8}
      bottomOffset={bottom + 136}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 440, borderRadius: RADIUS, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
});
