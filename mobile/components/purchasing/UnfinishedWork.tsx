import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDetail } from '@/hooks/useDetail';
import { useUnfinishedWork } from '@/hooks/useUnfinishedWork';
import type { Editor } from '@/lib/unfinished/tables';

/** Half-filled work, of one project or of all. Each opens where it was left. */
export function UnfinishedWork({ projectId }: { projectId?: string }) {
  const detail = useDetail();
  const { entries, remove } = useUnfinishedWork();
  const shown = entries.filter(({ editor }) => !projectId || editor.projectId === projectId);

  function open(editor: Editor) {
    if (editor.kind === 'materialRequest') detail.open('RequestEditor', editor);
    if (editor.kind === 'receipt') detail.open('Receive', editor);
    if (editor.kind === 'purchaseOrder') detail.open('IssueOrder', editor);
    if (editor.kind === 'template') detail.open('TemplateBuilder', editor);
  }

  return shown.map(({ id, editor, title }) => (
    <View key={id} className="flex-row items-center rounded-card bg-violet-tint pr-1">
      <Pressable
        role="button"
        aria-label={`Draft: ${title}`}
        onPress={() => open(editor)}
        className="min-h-touch flex-1 flex-row items-center gap-2 py-2 pl-4 active:opacity-60"
      >
        <Icon name="create-outline" color="violet" />
        <Text variant="label" color="violet" className="flex-1">{`Draft: ${title}`}</Text>
      </Pressable>
      <IconButton
        icon="trash-outline"
        color="violet"
        label={`Delete ${title}`}
        onPress={() => remove(editor)}
      />
    </View>
  ));
}
