import type { Signature } from '@triplicate/domain/signatures/signature';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Field, type InputProps } from '@/components/fields/Field';
import { Sheet } from '@/components/Sheet';
import { SignatureForm } from '@/components/signatures/SignatureForm';
import { SignatureView } from '@/components/signatures/SignatureView';
import { useViewer } from '@/context/ViewerContext';
import type { SignedAnswers } from '@/hooks/useSignedAnswers';

interface Props extends InputProps<Signature | null> {
  signed: SignedAnswers;
}

export function SignatureField({ signed, value: signature, onChange, ...field }: Props) {
  const { user } = useViewer();
  const [signing, setSigning] = useState(false);

  function keep(collected: Signature) {
    setSigning(false);
    onChange(collected);
  }

  return (
    <Field {...field}>
      {signature ? (
        <SignatureView signature={signature} onRemove={() => onChange(null)} />
      ) : (
        <Button
          variant={field.error ? 'dangerTint' : 'grey'}
          icon="create-outline"
          label="Sign"
          accessibilityLabel={`Sign: ${field.label}`}
          onPress={() => setSigning(signed.checkReady())}
        />
      )}
      {signing && (
        <Sheet holdsWork title={field.label} onClose={() => setSigning(false)}>
          <SignatureForm
            askName
            signerName={user.name}
            signerRole="user"
            content={signed.content()}
            onSigned={keep}
          />
        </Sheet>
      )}
    </Field>
  );
}
