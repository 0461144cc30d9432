import type { Signature } from '@triplicate/domain/signatures/signature';
import { formatInstant } from '@triplicate/domain/values/dates';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { useViewer } from '@/context/ViewerContext';
import { confirmRemoving } from '@/store/questions';

interface Props {
  signature: Omit<Signature, 'snapshot'>;
  /** Called once the user has confirmed. */
  onRemove?(): void;
}

export function SignatureView({ signature: { id, signerName, signedAt }, onRemove }: Props) {
  const { timeZone } = useViewer().company;

  async function remove() {
    if (await confirmRemoving('this signature', `${signerName} would have to sign again.`)) {
      onRemove?.();
    }
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="h-16 w-28 overflow-hidden rounded-button border border-divider bg-white p-1">
        <Picture mediaKey={id} label={`Signature of ${signerName}`} fit="contain" />
      </View>
      <View className="flex-1">
        <Text variant="name">{signerName}</Text>
        <Text
          variant="caption"
          color="secondary"
        >{`Signed ${formatInstant(signedAt, timeZone)}`}</Text>
      </View>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={`Remove the signature of ${signerName}`}
          onPress={remove}
        />
      )}
    </View>
  );
}
