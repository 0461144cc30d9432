import type { Signature } from '@triplicate/domain/signatures/signature';
import { storable } from '@triplicate/domain/values/text';
import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { useDevice } from '@/context/DeviceContext';
import { useCollectSignature } from '@/hooks/useCollectSignature';
import { useWindowShape } from '@/hooks/useWindowShape';
import type { SignaturePadHandle } from '@/lib/device';
import type { Signing } from '@/lib/signatures/collect';

const PAD_HEIGHTS = { sideways: 'h-36', upright: 'h-44', tablet: 'h-60' };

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
  const { width } = useWindowDimensions();
  const shape = useWindowShape();
  const sideways = shape === 'sideways';
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const pad = useRef<SignaturePadHandle>(null);
  const [name, setName] = useState(signerName);
  const [timesCleared, setTimesCleared] = useState(0);
  const { collect, problems } = useCollectSignature(
    { ...signing, signerName: storable(name).trim() },
    onSigned,
  );

  // Above the keyboard, the pad would squeeze out the name. It is clipped, so that it keeps its ink.
  const padFolded = typing && !sideways;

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
            returnKeyType="done"
            value={name}
            onChange={setName}
            error={problems.name}
          />
        )}
      </ScrollView>

      <View
        aria-hidden={padFolded}
        collapsable={false}
        className={clsx('gap-3', sideways && 'w-3/5', padFolded && 'h-0 overflow-hidden')}
      >
        <View
          className={clsx(
            'overflow-hidden rounded-card border border-outline bg-white',
            PAD_HEIGHTS[shape],
          )}
        >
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
