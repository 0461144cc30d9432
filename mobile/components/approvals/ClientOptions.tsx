import type { Project } from '@triplicate/domain/projects/project';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/fields/Field';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { OpenRouting } from '@/hooks/useRouting';

type Control = OpenRouting['control'];

interface OptionProps {
  control: Control;
  name: 'copyClient' | 'requestClientSignature';
  label: string;
}

function Option({ control, name, label }: OptionProps) {
  const { value, onChange } = useController({ control, name }).field;

  return (
    <Chip
      role="checkbox"
      label={label}
      icon={value ? 'checkmark-circle' : 'ellipse-outline'}
      selected={value}
      onPress={() => onChange(!value)}
    />
  );
}

export function ClientOptions({ project, control }: { project: Project; control: Control }) {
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
      <View className="flex-row flex-wrap gap-x-2">
        <Option control={control} name="copyClient" label="Copy the client" />
        <Option control={control} name="requestClientSignature" label="Ask to sign" />
      </View>
      <Text variant="caption" color="secondary">
        {`Either goes to ${project.clientEmail} with the PDF, once the form is complete.`}
      </Text>
    </Field>
  );
}
