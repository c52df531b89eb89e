import type { ReactElement } from 'react';
import { ArchiveList } from '@/components/archives/ArchiveList';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { SelectField } from '@/components/ui/SelectField';
import { workerOptions } from '@/components/workers/workerOptions';
import { byName, useCompanyId } from '@/hooks/companies';
import { usePeriod } from '@/hooks/dashboard';
import { useUrlFilters } from '@/hooks/lists';
import { useLocalRecords } from '@/hooks/records';
import { sendOnline } from '@/services/saveOnline';

const PATH = '/inspection-folders';

export function FoldersScreen(): ReactElement {
  const companyId = useCompanyId();
  const [{ from, to }, { all, options, value = '', onChange }] = usePeriod();
  const [{ workerId = '' }, choose] = useUrlFilters();
  const people = useLocalRecords('workers')
    .filter((worker) => worker.companyId === companyId)
    .sort(byName);
  return (
    <Screen title="Carpeta de fiscalización" parent="/readiness">
      <Page narrow>
        <Card roomy>
          <AppText>
            Un zip con los PDF sellados, las matrices, el registro legal y los documentos, en el orden del formulario.
            Su índice dice también lo que falta. No incluye alertas.
          </AppText>
          <SearchSelectField
            label="De quién"
            options={workerOptions(people, 'Toda la empresa')}
            value={workerId}
            onChange={(id) => choose({ workerId: id })}
          />
          {!workerId && (
            <SelectField
              label="Período"
              options={[{ value: '', label: all }, ...options]}
              value={value}
              onChange={onChange}
            />
          )}
          <ButtonRow
            primary={{
              label: 'Preparar la carpeta',
              icon: 'folder',
              onPress: () => sendOnline('post', PATH, workerId ? { companyId, workerId } : { companyId, from, to }),
            }}
          />
        </Card>
        <ArchiveList path={PATH} companyId={companyId} />
      </Page>
    </Screen>
  );
}
