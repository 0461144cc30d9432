import { View } from 'react-native';
import { DeniedNotice } from '@/components/DeniedNotice';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { useDictation } from '@/hooks/useDictation';
import { maxLengthOf, TextField, type TextFieldProps } from './TextField';

/** A text field with a microphone. */
export function DictatedField(props: TextFieldProps) {
  const { state, start, stop, type } = useDictation({
    text: props.value,
    maxLength: maxLengthOf(props),
    onChange: props.onChange,
  });

  const microphone =
    state === 'listening' ? (
      <IconButton icon="stop-circle" color="danger" label="Stop dictating" onPress={stop} />
    ) : (
      <IconButton
        icon="mic-outline"
        color="accent"
        label={`Dictate ${props.label}`}
        onPress={start}
      />
    );

  return (
    <View className="gap-2">
      <TextField {...props} onChange={type} accessory={microphone} />
      {state === 'listening' && (
        <View aria-live="polite" className="flex-row">
          <Pill tone="red" icon="mic" label="Listening…" />
        </View>
      )}
      {state === 'denied' && (
        <DeniedNotice
          what="microphone"
          message="Allow the microphone and speech recognition in your device’s settings, or type instead."
        />
      )}
      {state === 'unavailable' && (
        <Notice
          tone="orange"
          title="Dictation isn’t available right now"
          message="On this device it may need a connection. Type instead, or try the keyboard’s microphone."
        />
      )}
    </View>
  );
}
