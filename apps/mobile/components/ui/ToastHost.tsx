import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { RADIUS } from '@/constants/Layout';
import { useMessages, type ToastMessage } from '@/stores/messages';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

const MS_PER_CHARACTER = 70;

const config = {
  default: ({ props: { tone, text } }: { props: ToastMessage }): ReactElement => (
    <Touchable onPress={Toast.hide} style={styles.toast}>
      <Notice tone={tone} text={text} icon={tone === 'success' ? 'check' : undefined} />
    </Touchable>
  ),
};

export default function ToastHost(): ReactElement {
  const toast = useMessages((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    Toast.show({
      type: 'default',
      props: toast,
      position: 'bottom',
      useModal: false,
      visibilityTime: 2500 + toast.text.length * MS_PER_CHARACTER,
    });
    useMessages.setState({ toast: null });
  }, [toast]);
  return <ToastManager config={config} useModal={false} bottomOffset={useSafeAreaInsets().bottom + 136} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 440, borderRadius: RADIUS, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)' },
});
