import { artColors } from '@triplicate/domain/look/tokens';
import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '@/lib/device';

/** Leaves only the canvas of the library's page: the frame and buttons are ours. */
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ ref, onRead }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ read: () => canvas.current?.readSignature() }));

  return (
    <SignatureCanvas
      ref={canvas}
      trimWhitespace
      imageType="image/png"
      penColor={artColors.navy}
      minWidth={1}
      maxWidth={3}
      webStyle={BARE_CANVAS}
      onOK={onRead}
      onEmpty={() => onRead(null)}
    />
  );
}
