import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { signatureColors } from '@/constants/Colors';
import { useControlLook } from '@/hooks/appearance';
import type { SignaturePadProps } from './pad';
import { SignaturePad } from './SignaturePad';

interface SignatureFieldProps extends SignaturePadProps {
  error?: string;
}

export function SignatureField({ error, onChange, onDrawing }: SignatureFieldProps): ReactElement {
  const [sheet, setSheet] = useState(0);
  const startOver = (): void => {
    setSheet(sheet + 1);
    onChange('');
  };
  return (
    <Field label="Firma" error={error}>
      <View style={[useControlLook(error), styles.pad]}>
        <SignaturePad key={sheet} onChange={onChange} onDrawing={onDrawing} />
      </View>
      <Row>
        <AppText variant="small" muted grow>
          Firma electrónica simple (Ley 19.799).
        </AppText>
        <Button label="Borrar" kind="plain" onPress={startOver} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: { height: 200, maxWidth: 640, overflow: 'hidden', backgroundColor: signatureColors.paper },
});
