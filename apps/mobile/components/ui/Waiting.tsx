import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Loading } from '@/hooks/records';
import { messageOf, Unreachable } from '@/services/errors';
import { Placeholder } from './Placeholder';

/** Stands in for data that has not come: loading, offline, or an error with a retry. */
export function Waiting({ error, retry }: Partial<Loading>): ReactElement {
  if (!error) return <ActivityIndicator aria-label="Cargando" style={styles.spinner} />;
  const action = retry && { label: 'Reintentar', icon: 'retry' as const, onPress: retry };
  return error instanceof Unreachable ? (
    <Placeholder icon="offline" text="Sin conexión. Esto se mostrará cuando vuelva la señal." action={action} />
  ) : (
    <Placeholder icon="problem" text={messageOf(error)} action={action} />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
});
