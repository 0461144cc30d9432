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
    <View className="flex-row flex-wrap items-center justify-end gap-1">
      <View className="max-w-full grow">
        <Text variant="name">{name}</Text>
        <Text variant="caption" color="secondary">
          Has yet to sign
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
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
    </View>
  );
}

/** Who signs after this employee: the next one down the list who has yet to, then from the top. */
function signerAfter({ id }: Picked, crew: SignOn[]): Picked | null {
  const place = crew.findIndex(({ employee }) => employee.id === id);
  const others = [...crew.slice(place + 1), ...crew.slice(0, place)];

  return others.find(({ signature }) => !signature)?.employee ?? null;
}

interface Props extends InputProps<SignOn[]> {
  projectId: string;
  signed: SignedAnswers;
}

export function CrewSignOnField({ projectId, signed, value: crew, onChange, ...field }: Props) {
  const [picking, setPicking] = useState(false);
  const [signer, setSigner] = useState<Picked | null>(null);

  const next = signer && signerAfter(signer, crew);
  const progress = `${crew.filter(({ signature }) => signature).length} of ${crew.length} signed`;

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
    setSigner(next);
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
        <Sheet holdsWork title={signer.name} onClose={() => setSigner(null)}>
          <SignatureForm
            key={signer.id}
            signerName={signer.name}
            signerRole="employee"
            content={signed.content()}
            onSigned={(signature) => keepAndPassOn(signer, signature)}
          >
            <View className="flex-row items-center">
              <View className="flex-1 gap-1">
                <Text variant="label" color="accent">
                  {progress}
                </Text>
                <Text variant="detail" color="secondary">
                  Sign to confirm that you were there and understand this form.
                  {next && ` Then pass this to ${next.name}.`}
                </Text>
              </View>
              {next && <Button variant="link" label="Skip" onPress={() => setSigner(next)} />}
            </View>
          </SignatureForm>
        </Sheet>
      )}
    </Field>
  );
}
