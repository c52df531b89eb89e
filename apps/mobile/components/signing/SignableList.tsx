import { dotted, formatDay, signingStateLabels, type Day, type SignableRecord } from '@treile/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { archivedFilter, FilterBar, type Filter } from '@/components/ui/FilterBar';
import { optionsOf } from '@/components/ui/options';
import type { PlaceholderProps } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import type { TableColumn } from '@/components/ui/TableRow';
import { TwoLines } from '@/components/ui/TwoLines';
import { AppText } from '@/components/ui/AppText';
import type { ListRules, LoadedList } from '@/hooks/lists';
import { SigningBadges } from './SigningBadges';

/** How one kind of signed record reads in a list. */
export interface SignableListing<Of extends SignableRecord> {
  rules: ListRules<Of>;
  noun: string;
  describe: (record: Of) => { title: string; detail: string; day: Day };
}

interface SignableListProps<Of extends SignableRecord> extends SignableListing<Of> {
  list: LoadedList<Of>;
  empty: PlaceholderProps;
}

const stateFilter: Filter = {
  name: 'state',
  label: 'Estado',
  all: 'Todos los estados',
  options: optionsOf(signingStateLabels).slice(1),
};

const tally = ({ signers }: SignableRecord): string =>
  `${signers.filter(({ signedAt }) => signedAt).length} de ${signers.length}`;

export function SignableList<Of extends SignableRecord>({
  rules,
  noun,
  describe,
  list,
  empty,
}: SignableListProps<Of>): ReactElement {
  const columns: TableColumn<Of>[] = [
    { title: noun, flex: 3, cell: (record) => <TwoLines {...describe(record)} /> },
    { title: 'Fecha', width: 130, sort: 'date', cell: (record) => formatDay(describe(record).day) },
    { title: 'Firmas', width: 110, cell: tally },
    { title: 'Estado', cell: (record) => <SigningBadges record={record} /> },
  ];
  const card = (record: Of): ReactElement => (
    <>
      <Row>
        <TwoLines {...describe(record)} />
      </Row>
      <Row wrap>
        <SigningBadges record={record} />
        <AppText variant="small" muted>
          {dotted(formatDay(describe(record).day), record.signers.length > 1 && `${tally(record)} firmas`)}
        </AppText>
      </Row>
    </>
  );
  return (
    <>
      <FilterBar searchLabel="Buscar" filters={[stateFilter, archivedFilter]} />
      <RecordList
        list={list}
        columns={columns}
        card={card}
        onOpen={({ id }) => router.push(`/${rules.collection}/${id}` as Href)}
        empty={empty}
      />
    </>
  );
}
