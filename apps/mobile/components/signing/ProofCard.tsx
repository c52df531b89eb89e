import { dotted, formatInstant, type Proof } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { downloadAction, shareAction } from '@/components/files/fileActions';
import { FileImage } from '@/components/files/FileImage';
import { FileDialog } from '@/components/files/FileDialog';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { signatureColors } from '@/constants/Colors';
import { serverUrl } from '@/services/api';
import { sendOnline } from '@/services/saveOnline';

interface ProofCardProps {
  /** Null while the signature still waits on the device. */
  proof: Proof | null;
  /** Names the PDF, together with its folio. */
  title: string;
  version?: number;
}

const SIGNATURES_SHOWN = 3;

/** A signed record's PDF: waiting, being sealed, failing, or ready to open, share and verify. */
export function ProofCard({ proof, title, version = 1 }: ProofCardProps): ReactElement {
  const [viewing, setViewing] = useState(false);
  if (!proof)
    return (
      <Notice
        tone="warning"
        icon="upload"
        text="La firma está guardada en este equipo. El PDF se sellará cuando llegue al servidor."
      />
    );
  const file = proof.pdfKey
    ? { fileKey: proof.pdfKey, name: `${title} ${proof.folio} v${version}.pdf`, mime: 'application/pdf' }
    : undefined;
  const retry = { label: 'Reintentar', onPress: () => sendOnline('post', `/proofs/${proof.id}/retry`) };
  const verify = {
    label: 'Verificar',
    icon: 'seal' as const,
    onPress: () => Linking.openURL(`${serverUrl}/verify/${proof.code}`),
  };
  return (
    <Card roomy>
      <Row gap={12}>
        {file ? <Icon name="seal" size={28} tone="success" /> : <ActivityIndicator aria-label="Sellando" />}
        <TwoLines title={file ? 'PDF sellado' : 'Sellando el PDF…'} detail={`Folio ${proof.folio}`} />
        {file && <ActionMenu label="Más acciones del PDF" actions={[downloadAction(file), verify]} />}
      </Row>
      {proof.signatures.length <= SIGNATURES_SHOWN &&
        proof.signatures.map(({ signatureKey, signerName, signerRut, signedAt }) => (
          <Row key={signatureKey} gap={12}>
            <TwoLines title={signerName} detail={dotted(signerRut, formatInstant(signedAt))} />
            <FileImage fileKey={signatureKey} label={`Firma de ${signerName}`} fit="contain" style={styles.signature} />
          </Row>
        ))}
      {proof.sealFailing && (
        <Notice
          tone="danger"
          text="No se ha podido generar el PDF. La firma está a salvo y el servidor seguirá intentándolo."
          actions={[retry]}
        />
      )}
      {file && (
        <ButtonRow
          actions={[{ label: 'Ver PDF', icon: 'file', onPress: () => setViewing(true) }]}
          primary={shareAction(file)}
        />
      )}
      {file && viewing && <FileDialog file={file} onClose={() => setViewing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { width: 88, height: 48, borderRadius: 4, backgroundColor: signatureColors.paper },
});
