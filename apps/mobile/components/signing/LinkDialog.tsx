import { limits } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { signatureColors } from '@/constants/Colors';
import { sharing } from '@/services/sharing';

interface LinkDialogProps {
  signerName: string;
  url: string;
  onClose: () => void;
}

export function LinkDialog({ signerName, url, onClose }: LinkDialogProps): ReactElement {
  const [copied, setCopied] = useState(false);
  const { data, size } = encode(url, { border: 3, ecc: 'M' });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  const share = async (): Promise<void> => setCopied((await sharing.shareLink(url)) === 'copied');
  return (
    <Dialog
      title={`Enlace para ${signerName}`}
      onClose={onClose}
      footer={
        <Button
          grow
          icon={copied ? 'check' : 'share'}
          label={copied ? 'Enlace copiado' : 'Compartir el enlace'}
          onPress={share}
        />
      }
    >
      <Svg
        role="img"
        aria-label="Código QR del enlace"
        width={260}
        height={260}
        viewBox={`0 0 ${size} ${size}`}
        style={styles.code}
      >
        <Path d={squares} fill={signatureColors.ink} />
      </Svg>
      <AppText
        center
      >{`Pídale que lo escanee con la cámara de su teléfono. Es personal y vence en ${limits.linkDays} días.`}</AppText>
      <AppText variant="small" muted center selectable>
        {url}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', backgroundColor: signatureColors.paper },
});
