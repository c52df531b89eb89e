import { matchesSearch, signableRules } from '@treile/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, FlatList, Platform, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { HeaderBar } from '@/components/shell/HeaderBar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { LinkCard } from '@/components/ui/LinkCard';
import { Notice } from '@/components/ui/Notice';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { TwoLines } from '@/components/ui/TwoLines';
import { READING_WIDTH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { collectionOf } from '@/services/writes/signables';
import { recordIn, useRecords } from '@/stores/records';
import type { HandOver } from '@/stores/session';
import { SignerDialog } from './SignerDialog';
import { TakeBackDialog } from './TakeBackDialog';

const SEARCHABLE_FROM = 12;

/** All that shows while the device goes from hand to hand. */
export function HandOverScreen({ title, records, pin }: HandOver): ReactElement {
  const state = useRecords();
  const [opened, setOpened] = useState<string>();
  const [query, setQuery] = useState('');
  const close = (): void => setOpened(undefined);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Unhandled, Back would pop the hidden screens and then leave the app.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setOpened('exit');
      return true;
    });
    return () => subscription.remove();
  }, []);
  const turns = records.flatMap(({ kind, id }) => {
    const record = recordIn(state, collectionOf(kind), id);
    return record ? record.signers.map((signer) => ({ id: signer.id, kind, record, signer })) : [];
  });
  const waiting = turns.filter(({ signer }) => !signer.signedAt);
  const turn = waiting.find(({ id }) => id === opened);
  const done = turns.length - waiting.length;
  const severalKinds = records.some(({ kind }) => kind !== records[0]?.kind);
  const header =
    waiting.length === 0 ? (
      <Notice tone="success" icon="check" text="No faltan firmas. Devuelva el teléfono." />
    ) : turns.length >= SEARCHABLE_FROM ? (
      <SearchBox label="Busque su nombre" value={query} onChange={setQuery} />
    ) : null;
  return (
    <SafeAreaView
      role="main"
      edges={['left', 'right', 'bottom']}
      style={[styles.screen, { backgroundColor: useColors().background }]}
    >
      <HeaderBar>
        <Row style={styles.heading}>
          <TwoLines title="Toque su nombre para firmar" detail={`${title} · ${done} de ${turns.length}`} />
          <Button kind="plain" icon="lock" label="Terminar" onPress={() => setOpened('exit')} />
        </Row>
      </HeaderBar>
      <Progress label="Firmas" value={done / Math.max(1, turns.length)} />
      <FlatList
        data={[...waiting, ...turns.filter(({ signer }) => signer.signedAt)].filter(({ signer }) =>
          matchesSearch(signer.signerName, query),
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: { id, kind, signer } }) => (
          <LinkCard
            title={signer.signerName}
            detail={severalKinds ? signableRules[kind].title : signer.capacity}
            onPress={
              signer.signedAt
                ? undefined
                : () => {
                    setOpened(id);
                    setQuery('');
                  }
            }
          >
            {signer.signedAt && <Badge label="Firmó" tone="success" icon="check" />}
          </LinkCard>
        )}
      />
      {turn && <SignerDialog {...turn} onClose={close} />}
      {opened === 'exit' && <TakeBackDialog pin={pin} onClose={close} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heading: { flex: 1, paddingLeft: 12, paddingRight: 4 },
  list: { alignSelf: 'center', gap: 8, width: '100%', maxWidth: READING_WIDTH, padding: 16, paddingBottom: 48 },
});
