import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormInput } from '@/hooks/useFormInput';
import type { TicketForm } from '@/hooks/useTicketEditor';

interface Props {
  form: TicketForm;
  clientEmail: string | undefined;
  onSignInPerson(): void;
}

export function SignatureChoices({ form, clientEmail, onSignInPerson }: Props) {
  const byEmail = useFormInput(form.control, 'requestSignature');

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
        <Checkbox
          {...byEmail}
          label="Ask for the signature by email"
          detail={`${clientEmail} gets a link after you submit.`}
        />
      ) : (
        <Text variant="caption" color="secondary">
          To ask by email, have the office add the client’s address to the project.
        </Text>
      )}
    </Section>
  );
}
