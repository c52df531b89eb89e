import { counted, formatInstant, type IntegrityCheck, type IntegrityResult } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useRead } from '@/hooks/records';
import { sendOnline } from '@/services/saveOnline';

const PATH = '/organization/integrity';

function allIsWell({ entries, proofs, files }: IntegrityResult): string {
  return `Todo coincide: ${counted(entries, 'anotación', 'anotaciones')}, ${counted(proofs, 'registro firmado', 'registros firmados')} y ${counted(files, 'archivo')}.`;
}

export function IntegrityCard(): ReactElement {
  const last = useRead<{ last: IntegrityCheck | null }>(PATH, undefined, {
    awaiting: (reply) => reply.last?.result === null,
  }).data?.last;
  return (
    <Card roomy>
      <AppText>Comprueba que nadie haya alterado el historial, lo firmado ni los archivos.</AppText>
      {last?.result && (
        <>
          {last.result.faults.length > 0 ? (
            <Notice tone="danger" text={last.result.faults.join('\n')} />
          ) : (
            <Notice tone="success" icon="seal" text={allIsWell(last.result)} />
          )}
          <AppText variant="small" muted>{`Revisado el ${formatInstant(last.createdAt)}.`}</AppText>
        </>
      )}
      <Row>
        <Button
          kind="outlined"
          icon="seal"
          label="Revisar ahora"
          busy={last?.result === null}
          onPress={() => sendOnline('post', PATH)}
        />
      </Row>
    </Card>
  );
}
