import { MAX_PEOPLE_PER_LIST, TOO_MANY_PEOPLE } from '@triplicate/domain/forms/routing';
import { View } from 'react-native';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { useFormInput } from '@/hooks/useFormInput';
import type { OpenRouting } from '@/hooks/useRouting';
import { RemovableChip } from './RemovableChip';

export function CopyEmailsField({ routing: { control, addTypedEmail } }: { routing: OpenRouting }) {
  const typed = useFormInput(control, 'typedEmail');
  const { value: emails, onChange } = useFormInput(control, 'copyEmails');
  const full = emails.length >= MAX_PEOPLE_PER_LIST;

  return (
    <View className="gap-1">
      <TextField
        label="Copy someone with no account"
        placeholder={full ? TOO_MANY_PEOPLE : 'name@company.com'}
        readOnly={full}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={addTypedEmail}
        accessory={
          <IconButton icon="add" color="accent" label="Add address" onPress={addTypedEmail} />
        }
        {...typed}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {emails.map((email) => (
          <RemovableChip
            key={email}
            label={email}
            onRemove={() => onChange(emails.filter((other) => other !== email))}
          />
        ))}
      </View>
    </View>
  );
}
