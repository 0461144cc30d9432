import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { TicketForm } from '@/hooks/useTicketEditor';
import { useTicketInput } from '@/hooks/useTicketInput';

interface Props {
  form: TicketForm;
  clientEmail: string | undefined;
  onSignInPerson(): void;
}

export function SignatureChoices({ form, clientEmail, onSignInPerson }: Props) {
  const { value: byEmail, onChange } = useTicketInput(form, 'requestSignature');

  return (
    <Section title="Client signature">
      <Text variant="detail" color="secondary">
        The client sees hours and quantities, and no prices.
      </Text>
      <Button
        variant="grey"
        icon="create-outline"
        label="Sign in person"
        onPress={onSignInPerson}
      />
      {clientEmail ? (
        <Pressable
          role="checkbox"
          aria-checked={byEmail}
          onPress={() => onChange(!byEmail)}
          className="min-h-touch flex-row items-center gap-3 active:opacity-60"
        >
          <Icon
            name={byEmail ? 'checkbox' : 'square-outline'}
            size={26}
            color={byEmail ? 'accent' : 'outline'}
          />
          <View className="flex-1">
            <Text variant="label">Ask for the signature by email</Text>
            <Text
              variant="caption"
              color="secondary"
            >{`${clientEmail} gets a link after you submit.`}</Text>
          </View>
        </Pressable>
      ) : (
        <Text variant="caption" color="secondary">
          To ask by email, have the office add the client’s address to the project.
        </Text>
      )}
    </Section>
  );
}
