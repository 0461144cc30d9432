import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '@/components/Artwork';
import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { Text } from '@/components/Text';

const ROOM_FOR_BUTTON = 120;

export function SignInScreen() {
  const [email, setEmail] = useState<string | null>(null);

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAwareScrollView bottomOffset={ROOM_FOR_BUTTON} keyboardShouldPersistTaps="handled">
        <View className="w-full max-w-md gap-5 self-center px-4 pb-8 pt-20">
          <Logo size={64} />
          <Text role="heading" variant="display" className="-mb-3 mt-3">
            Sign in to Triplicate
          </Text>
          {email ? (
            <CodeStep email={email} onBack={() => setEmail(null)} />
          ) : (
            <EmailStep onSent={setEmail} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
