import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_MINUTES, signInSchema } from '@triplicate/domain/auth/sign-in';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toasts';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormInput } from '@/hooks/useFormInput';
import { useSignIn } from '@/hooks/useSession';
import { useExplain } from '@/hooks/useShowFailure';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { requestCode, signIn } = useSignIn();
  const explain = useExplain();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email, code: '' } });
  const code = useFormInput(form.control, 'code');
  useBackButton(onBack);

  const showError = (error: unknown) => form.setError('code', { message: explain(error) });
  const verify = form.handleSubmit((credentials) => signIn(credentials).catch(showError));
  const resend = () =>
    requestCode(email).then(() => showToast('info', 'New code sent', email), showError);

  return (
    <>
      <Text color="secondary">{`We sent a code to ${email}. It works for ${CODE_MINUTES} minutes.`}</Text>
      <TextField
        label="Code"
        placeholder="Six digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...code}
        onSubmitEditing={() => verify()}
      />
      <Button label="Sign in" busy={form.formState.isSubmitting} onPress={verify} />
      <View>
        <Button variant="link" label="Send a new code" onPress={resend} />
        <Button variant="link" label="Use another email" onPress={onBack} />
      </View>
    </>
  );
}
