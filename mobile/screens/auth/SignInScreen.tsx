import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '@/components/Artwork';
import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { Text } from '@/components/Text';
import { useWindowShape } from '@/hooks/useWindowShape';

const ROOM_FOR_BUTTON = 120;
const ROOM_ABOVE = { sideways: 'pt-4', upright: 'pt-20', tablet: 'pt-52' };

export function SignInScreen() {
  const shape = useWindowShape();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function askForCode(sentTo: string) {
    setEmail(sentTo);
    setStep('code');
  }

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAwareScrollView bottomOffset={ROOM_FOR_BUTTON} keyboardShouldPersistTaps="handled">
        <View className={clsx('w-full max-w-md gap-5 self-center px-4 pb-8', ROOM_ABOVE[shape])}>
          <Logo size={64} />
          <Text role="heading" variant="display" className="-mb-3 mt-3">
            Sign in to Triplicate
          </Text>
          {step === 'code' ? (
            <CodeStep email={email} onBack={() => setStep('email')} />
          ) : (
            <EmailStep startingEmail={email} onSent={askForCode} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
