import { describeLine } from '@triplicate/domain/purchasing/lines';
import type { PurchaseOrder } from '@triplicate/domain/purchasing/order';
import {
  namedLines,
  signedContentOf,
  type ReceiptContent,
} from '@triplicate/domain/purchasing/receipt';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DictatedField } from '@/components/fields/DictatedField';
import { Field } from '@/components/fields/Field';
import { PhotoField } from '@/components/fields/PhotoField';
import { Sheet } from '@/components/Sheet';
import { SignatureForm } from '@/components/signatures/SignatureForm';
import { SignatureView } from '@/components/signatures/SignatureView';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';
import { useFormInput } from '@/hooks/useFormInput';
import type { ReceiptEditor } from '@/hooks/useReceiptEditor';

interface Props {
  order: PurchaseOrder;
  editor: ReceiptEditor;
}

function ReceiptSignature({ order, editor }: Props) {
  const { user } = useViewer();
  const signature = useFormInput(editor.control, 'signature');
  const [toSign, setToSign] = useState<ReceiptContent | null>(null);

  function keep(signed: Signature) {
    setToSign(null);
    signature.onChange(signed);
    editor.saveNow();
  }

  return (
    <Field label="Signature">
      {signature.value ? (
        <SignatureView signature={signature.value} onRemove={() => signature.onChange(null)} />
      ) : (
        <Button
          variant="grey"
          icon="create-outline"
          label="Sign for the delivery"
          onPress={editor.onceComplete(setToSign)}
        />
      )}

      {toSign && (
        <Sheet holdsWork title="Sign for the delivery" onClose={() => setToSign(null)}>
          <SignatureForm
            askName
            signerName={user.name}
            signerRole="user"
            content={signedContentOf(toSign)}
            onSigned={keep}
          >
            <View className="gap-1">
              <Text variant="label">{`Received from ${order.supplierName} on ${order.number}`}</Text>
              <Text variant="detail">
                {namedLines(order, toSign.lines).map(describeLine).join('\n')}
              </Text>
              {toSign.note ? (
                <Text variant="detail" color="secondary">
                  {toSign.note}
                </Text>
              ) : null}
            </View>
          </SignatureForm>
        </Sheet>
      )}
    </Field>
  );
}

/** All of a receipt but its quantities: the note, the delivery ticket and the signature. */
export function ReceiptEvidence({ order, editor }: Props) {
  const note = useFormInput(editor.control, 'note');
  const photos = useFormInput(editor.control, 'photos');

  return (
    <>
      <DictatedField
        {...note}
        multiline
        label="Damaged or wrong goods"
        placeholder="Leave empty if all is in order"
        onChange={(typed) => void editor.amend(() => note.onChange(typed))}
      />
      <PhotoField
        {...photos}
        label="Delivery ticket"
        place={editor.photoPlace}
        saveDraft={editor.saveNow}
      />
      <ReceiptSignature order={order} editor={editor} />
    </>
  );
}
