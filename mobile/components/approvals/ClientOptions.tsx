import type { Project } from '@triplicate/domain/projects/project';
import { View } from 'react-native';
import { Checkbox } from '@/components/Checkbox';
import { Field } from '@/components/fields/Field';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormInput } from '@/hooks/useFormInput';
import type { OpenRouting } from '@/hooks/useRouting';

export function ClientOptions({
  project,
  control,
}: {
  project: Project;
  control: OpenRouting['control'];
}) {
  const copy = useFormInput(control, 'copyClient');
  const askToSign = useFormInput(control, 'requestClientSignature');

  if (project.clientEmail === '') {
    return (
      <Notice
        tone="grey"
        title="This project has no client email"
        message="Ask the office to add one. The client can still sign the completed form on this device."
      />
    );
  }

  return (
    <Field label="Client">
      <View>
        <Checkbox {...copy} label="Copy the client" />
        <Checkbox {...askToSign} label="Ask to sign" />
      </View>
      <Text variant="caption" color="secondary">
        {`Either goes to ${project.clientEmail} with the PDF, once the form is complete.`}
      </Text>
    </Field>
  );
}
