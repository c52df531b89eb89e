import { addDays, chileDay, counted, formatDay, PROGRAMME_DAYS, type WorkProgramme } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { SignableList, type SignableListing } from '@/components/signing/SignableList';
import { AboveList } from '@/components/ui/AboveList';
import { Notice } from '@/components/ui/Notice';
import { useCan } from '@/hooks/account';
import { useUrlFilters } from '@/hooks/lists';
import { openModule } from '@/hooks/navigation';
import { usePublishedMatrices } from '@/hooks/notices';
import { signableListRules, useSignables } from '@/hooks/signables';
import { ProgrammeDialog } from './ProgrammeDialog';

const listing: SignableListing<WorkProgramme> = {
  rules: signableListRules('work_programme', ({ dueOn }) => dueOn),
  noun: 'Programa',
  describe: ({ matrixName, measures, signedAt, dueOn }) => ({
    title: matrixName,
    detail: counted(measures.length, 'medida'),
    day: signedAt ? chileDay(signedAt) : dueOn,
  }),
};

export function ProgrammesScreen(): ReactElement {
  const [filters] = useUrlFilters();
  const programmes = useSignables(listing.rules, filters);
  const all = useSignables(listing.rules, {});
  const mayEdit = useCan('iper.edit');
  const [matrixId, setMatrixId] = useState<string>();
  const lacking = usePublishedMatrices().filter(
    ({ versionId }) =>
      !all.loading && !all.error && !all.items.some(({ matrixVersionId }) => matrixVersionId === versionId),
  );
  return (
    <Screen title="Programa de trabajo">
      <AboveList>
        {lacking.map(({ id, name, version, publishedOn }) => (
          <Notice
            key={id}
            tone="warning"
            icon="clock"
            text={`La versión ${version} de «${name}» no tiene programa. El plazo es el ${formatDay(addDays(publishedOn, PROGRAMME_DAYS))}.`}
            actions={[mayEdit && { label: 'Preparar el programa', icon: 'add', onPress: () => setMatrixId(id) }]}
          />
        ))}
      </AboveList>
      <SignableList
        {...listing}
        list={programmes}
        empty={{
          icon: 'programme',
          text: 'El programa se prepara con los controles de una matriz publicada.',
          action: lacking.length === 0 && { label: 'Ir a las matrices', onPress: () => openModule('/iper-matrices') },
        }}
      />
      {matrixId && (
        <ProgrammeDialog from={{ ...all.items[0], id: undefined, matrixId }} onClose={() => setMatrixId(undefined)} />
      )}
    </Screen>
  );
}
