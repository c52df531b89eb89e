import { useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { signatureColors } from '@/constants/Colors';
import { amountsToSignature, pen, type SignaturePadProps } from './pad';

const BARE_CANVAS = `
  html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none; top: 0; left: 0; }
  .m-signature-pad--body { inset: 0; border: 0; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onChange, onDrawing }: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvas}
      {...pen}
      penColor={signatureColors.ink}
      webStyle={BARE_CANVAS}
      // Or Android hands an upward stroke to the sheet before `onBegin` can stop its scrolling.
      nestedScrollEnabled
      // The pad comes back blank if the system ends its page, and what is not seen must not be signed.
      onLoadEnd={() => onChange('')}
      // The library restarts a terminated page only on iOS.
      webviewProps={{ onRenderProcessGone: () => canvas.current?.reinitialize() }}
      onBegin={() => onDrawing(true)}
      onEnd={() => {
        onDrawing(false);
        canvas.current?.getData();
      }}
      onGetData={(strokes) =>
        amountsToSignature(JSON.parse(strokes)) ? canvas.current?.readSignature() : onChange('')
      }
      onOK={onChange}
    />
  );
}
