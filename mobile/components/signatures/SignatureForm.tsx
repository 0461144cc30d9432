import type { Signature } from '@triplicate/domain/signatures/signature';
import { storable } from '@triplicate/domain/values/text';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { useCollectSignature } from '@/hooks/useCollectSignature';
import type { SignaturePadHandle } from '@/lib/device';
import type { Signing } from '@/lib/signatures/collect';

const WIDTH_FOR_TWO_COLUMNS = 560;
const HEIGHT_FOR_ONE_COLUMN = 560;

interface Props extends Signing {
  /** Lets the signer type or correct their name. */
  askName?: boolean;
  onSigned(signature: Signature): void;
  /** What the signer reads first. */
  children?: ReactNode;
}

/** Collects one signature, inside a `Sheet`. Give it a `key` to start again for the next signer. */
export function SignatureForm({ signerName, askName, onSigned, children, ...signing }: Props) {
  const { SignaturePad } = useDevice();
  const { width, height } = useWindowDimensions();
  const pad = useRef<SignaturePadHandle>(null);
  const [name, setName] = useState(signerName);
  const [timesCleared, setTimesCleared] = useState(0);
  const { collect, problems } = useCollectSignature(
    { ...signing, signerName: storable(name).trim() },
    onSigned,
  );

  const sideways = width > WIDTH_FOR_TWO_COLUMNS && height < HEIGHT_FOR_ONE_COLUMN;

  return (
    <View className={sideways ? 'shrink flex-row gap-4' : 'shrink gap-3'}>
      <ScrollView
        className={sideways ? 'flex-1' : 'grow-0'}
        contentContainerClassName="gap-4"
        keyboardShouldPersistTaps="handled"
      >
        {children}
        {askName && (
          <TextField
            label="Signer’s name"
            required
            autoCapitalize="words"
            autoCorrect={false}
            value={name}
            onChange={setName}
            error={problems.name}
          />
        )}
      </ScrollView>

      <View className={sideways ? 'w-3/5 gap-3' : 'gap-3'}>
        <View className="h-44 overflow-hidden rounded-card border border-outline bg-white">
          {/* Turning the device could push the ink off the pad, so it asks for a new signature. */}
          <SignaturePad key={`${width} ${timesCleared}`} ref={pad} onRead={collect} />
          <View className="pointer-events-none absolute inset-x-5 bottom-2 border-t border-toast-detail pt-1">
            <Text variant="caption" color="toast-detail">
              Sign here
            </Text>
          </View>
        </View>
        {problems.ink && (
          <Text role="alert" variant="detail" color="danger">
            {problems.ink}
          </Text>
        )}
        <View className="flex-row gap-3">
          <Button
            grow
            variant="outline"
            label="Clear"
            onPress={() => setTimesCleared(timesCleared + 1)}
          />
          <Button grow label="Save signature" onPress={() => pad.current?.read()} />
        </View>
      </View>
    </View>
  );
}
