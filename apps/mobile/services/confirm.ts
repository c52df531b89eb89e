import { Alert } from 'react-native';
import type { Confirm } from './platform';

export const confirm: Confirm = ({ title, message, accept, destructive }) =>
  new Promise((answer) =>
    Alert.alert(
      title,
      message,
      [
        { text: 'Cancelar', style: 'cancel', onPress: () => answer(false) },
        { text: accept, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );
