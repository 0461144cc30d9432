import type { Picked, SignOn } from '@triplicate/domain/forms/answers';
import { MAX_LINES } from '@triplicate/domain/limits';
import type { Signature } from '@triplicate/domain/signatures/signature';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field, type InputProps } from '@/components/fields/Field';
import { IconButton } from '@/components/IconButton';
import { EmployeePicker } from '@/components/lists/EmployeePicker';
import { Rows } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { SignatureForm } from '@/components/signatures/SignatureForm';
import { SignatureView } from '@/components/signatures/SignatureView';
import { Text } from '@/components/Text';
import type { SignedAnswers } from '@/hooks/useSignedAnswers';

interface MemberProps extends SignOn {
  onSign(): void;
  onRemove(): void;
}

function Member({ employee: { name }, signature, onSign, onRemove }: MemberProps) {
  if (signature) return <SignatureView signature={signature} onRemove={onRemove} />;

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text variant="name">{name}</Text>
        <Text variant="caption" color="secondary">
          Has yet to sign
        </Text>
      </View>
      <Button
        variant="outline"
        icon="create-outline"
        label="Sign"
        accessibilityLabel={`Sign as ${name}`}
        onPress={onSign}
      />
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={`Remove ${name}`}
        onPress={onRemove}
      />
    </View>
  );
}

interface Props extends InputProps<SignOn[]> {
  projectId: string;
  signed: SignedAnswers;
}

export function CrewSignOnField({ projectId, signed, value: crew, onChange, ...field }: Props) {
  const [picking, setPicking] = useState(false);
  const [signer, setSigner] = useState<Picked | null>(null);

  const waiting = crew.filter(({ signature }) => !signature).map(({ employee }) => employee);
  const progress = `${crew.length - waiting.length} of ${crew.length} signed`;

  function add(employees: Picked[]) {
    const newcomers = employees
      .filter(({ id }) => !crew.some(({ employee }) => employee.id === id))
      .map(({ id, name }) => ({ employee: { id, name }, signature: null }));

    onChange([...crew, ...newcomers].slice(0, MAX_LINES));
  }

  function setSignature({ id }: Picked, signature: Signature | null) {
    onChange(crew.map((member) => (member.employee.id === id ? { ...member, signature } : member)));
  }

  function keepAndPassOn(employee: Picked, signature: Signature) {
    setSignature(employee, signature);
    setSigner(waiting.find(({ id }) => id !== employee.id) ?? null);
  }

  function remove({ employee, signature }: SignOn) {
    if (signature) setSignature(employee, null);
    else onChange(crew.filter((member) => member.employee.id !== employee.id));
  }

  return (
    <Field {...field}>
      {crew.length > 0 && (
        <Rows>
          {crew.map((member) => (
            <View key={member.employee.id} className="py-3 pl-4 pr-1">
              <Member
                {...member}
                onSign={() => setSigner(signed.checkReady() ? member.employee : null)}
                onRemove={() => remove(member)}
              />
            </View>
          ))}
        </Rows>
      )}
      <Button
        variant={field.error && crew.length === 0 ? 'dangerTint' : 'grey'}
        icon="person-add-outline"
        label="Add employees"
        accessibilityLabel={`Add employees to ${field.label}`}
        onPress={() => setPicking(true)}
      />

      {picking && (
        <EmployeePicker
          several
          projectId={projectId}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
      {signer && (
        <Sheet title={signer.name} onClose={() => setSigner(null)}>
          <SignatureForm
            key={signer.id}
            signerName={signer.name}
            signerRole="employee"
            content={signed.content()}
            onSigned={(signature) => keepAndPassOn(signer, signature)}
          >
            <View className="gap-1">
              <Text variant="label" color="accent">
                {progress}
              </Text>
              <Text variant="detail" color="secondary">
                Sign to confirm that you were there and understand this form.
              </Text>
            </View>
          </SignatureForm>
        </Sheet>
      )}
    </Field>
  );
}
