import type { PrintedDocument } from '@triplicate/domain/documents/document';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { usePrinting } from '@/hooks/usePrinting';

/** Preview and share, for a screen's header. Neither needs a connection. */
export function DocumentActions({ document }: { document: PrintedDocument }) {
  const { busy, preview, share } = usePrinting(document);

  if (busy) {
    return (
      <View className="h-touch w-24 items-center justify-center">
        <Spinner label="Making the PDF" />
      </View>
    );
  }

  return (
    <>
      <IconButton icon="print-outline" label="Preview PDF" onPress={preview} />
      <IconButton icon="share-outline" label="Share PDF" onPress={share} />
    </>
  );
}
