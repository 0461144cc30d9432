import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@triplicate/domain/auth/sign-in';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { useFormInput } from '@/hooks/useFormInput';
import { useSignIn } from '@/hooks/useSession';
import { useExplain } from '@/hooks/useShowFailure';

interface Props {
  startingEmail: string;
  onSent(email: string): void;
}

export function EmailStep({ startingEmail, onSent }: Props) {
  const { requestCode } = useSignIn();
  const explain = useExplain();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: startingEmail },
  });
  const address = useFormInput(form.control, 'email');

  const send = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      onSent(email);
    } catch (error) {
      form.setError('email', { message: explain(error) });
    }
  });

  return (
    <>
      <Text color="secondary">Enter your work email, and we’ll send you a code.</Text>
      <TextField
        label="Email"
        placeholder="name@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        {...address}
        onSubmitEditing={() => send()}
      />
      <Button label="Send code" busy={form.formState.isSubmitting} onPress={send} />
    </>
  );
}
