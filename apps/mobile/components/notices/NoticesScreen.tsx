import { dotted, noticeStandingLabels, type InformedWorker, type NoticeStanding } from '@treile/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { UnsignedBatch } from '@/components/signing/UnsignedBatch';
import { AboveList } from '@/components/ui/AboveList';
import { Badge } from '@/components/ui/Badge';
import { FilterBar, type Filter } from '@/components/ui/FilterBar';
import { RecordList } from '@/components/ui/RecordList';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { optionsOf } from '@/components/ui/options';
import type { Tone } from '@/constants/Colors';
import { useCompanyId, useNames } from '@/hooks/companies';
import { fetchAllPages, isBlank, usePages, useUrlFilters } from '@/hooks/lists';
import { openModule } from '@/hooks/navigation';
import { InformDialog } from './InformDialog';

const standingFilter: Filter = {
  name: 'standing',
  label: 'Estado',
  all: 'Todos los estados',
  options: optionsOf(noticeStandingLabels),
};
const standingTones: Record<NoticeStanding, Tone> = {
  missing: 'danger',
  outdated: 'caution',
  pending: 'warning',
  current: 'success',
};

const badgeOf = ({ standing }: InformedWorker): ReactElement => (
  <Badge label={noticeStandingLabels[standing]} tone={standingTones[standing]} />
);
const needsNotice = ({ standing }: InformedWorker): boolean => standing === 'missing' || standing === 'outdated';

export function NoticesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const query = { ...filters, companyId: useCompanyId() };
  const people = usePages<InformedWorker>('/informed-workers', query);
  const nameOf = useNames();
  const [informing, setInforming] = useState<string[]>();
  const informAll = async (): Promise<void> => {
    const hasMorePages = people.loadMore && !people.offline;
    const everyone = hasMorePages ? await fetchAllPages<InformedWorker>('/informed-workers', query) : people.items;
    setInforming(everyone.filter(needsNotice).map(({ id }) => id));
  };
  const who = ({ name, position, siteId }: InformedWorker): ReactElement => (
    <TwoLines title={name} detail={dotted(position, siteId && nameOf(siteId))} />
  );
  return (
    <Screen
      title="Información de riesgos"
      primary={
        (people.offline || !isBlank(people, filters)) && { label: 'Informar riesgos', icon: 'add', onPress: informAll }
      }
    >
      <AboveList>
        <UnsignedBatch kind="risk_notice" />
      </AboveList>
      <FilterBar searchLabel="Buscar persona o cargo" filters={[standingFilter]} />
      <RecordList
        list={people}
        columns={[
          { title: 'Persona', flex: 3, sort: 'name', cell: who },
          { title: 'Estado', cell: badgeOf },
        ]}
        card={(person) => (
          <Row>
            {who(person)}
            {badgeOf(person)}
          </Row>
        )}
        onOpen={(person) =>
          needsNotice(person) ? setInforming([person.id]) : router.push(`/risk-notices/${person.noticeId}`)
        }
        empty={{
          icon: 'notice',
          text: 'Aquí verá quién conoce los riesgos de su cargo.',
          action: { label: 'Ir a la nómina', onPress: () => openModule('/workers') },
        }}
      />
      {informing && <InformDialog workerIds={informing} onClose={() => setInforming(undefined)} />}
    </Screen>
  );
}
