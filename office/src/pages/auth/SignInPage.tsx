import { CODE_MINUTES } from '@triplicate/domain/auth/sign-in';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Input } from '@/components/Fields';
import { useRequestCode, useSignIn } from '@/hooks/useSession';
import { showFailure, showToast } from '@/store/toastStore';

interface EmailProps {
  email: string;
  onChange(email: string): void;
  onSent(): void;
}

function EmailStep({ email, onChange, onSent }: EmailProps) {
  const requestCode = useRequestCode();
  const send = () => requestCode.mutate(email, { onSuccess: onSent });

  return (
    <form noValidate action={send} className="flex flex-col gap-5">
      <p className="text-secondary">Enter your work email, and we’ll send you a code.</p>
      <Input
        label="Email"
        type="email"
        autoComplete="email"
        autoFocus
        placeholder="name@company.com"
        value={email}
        onChange={(event) => onChange(event.target.value)}
        error={requestCode.error?.message}
      />
      <Button type="submit" busy={requestCode.isPending}>
        Send code
      </Button>
    </form>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const requestCode = useRequestCode();

  function resend() {
    requestCode.mutate(email, {
      onSuccess: () => showToast('success', 'New code sent', email),
      onError: showFailure,
    });
  }

  return (
    <form noValidate action={() => signIn.mutate({ email, code })} className="flex flex-col gap-5">
      <p className="text-secondary">
        We sent a code to {email}. It works for {CODE_MINUTES} minutes.
      </p>
      <Input
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        placeholder="Six digits"
        value={code}
        onChange={(event) => setCode(event.target.value)}
        error={signIn.error?.message}
      />
      <Button type="submit" busy={signIn.isPending}>
        Sign in
      </Button>
      <div className="flex justify-between">
        <Button variant="quiet" onClick={onBack}>
          Use another email
        </Button>
        <Button variant="quiet" busy={requestCode.isPending} onClick={resend}>
          Send a new code
        </Button>
      </div>
    </form>
  );
}

export function SignInPage() {
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);

  return (
    <main className="mx-auto max-w-sm px-4 pt-[18vh]">
      <title>Sign in · Triplicate</title>
      <img src="/logo.svg" alt="" className="size-16" />
      <h1 className="mb-2 mt-8 font-dm text-2xl font-bold">Sign in to Triplicate</h1>
      {codeSent ? (
        <CodeStep email={email} onBack={() => setCodeSent(false)} />
      ) : (
        <EmailStep email={email} onChange={setEmail} onSent={() => setCodeSent(true)} />
      )}
    </main>
  );
}
