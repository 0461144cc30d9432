import type { ReactNode } from 'react';
import { Button } from './Button';
import type { HeaderProps } from './Header';
import { IconButton } from './IconButton';
import { ScrollScreen } from './ScrollScreen';

interface Editor {
  submitCount: number;
  busy?: boolean;
  submit(): void;
  saveAndLeave(): void;
  /** Null for a record that has been submitted before. */
  remove: (() => void) | null;
}

interface Props extends HeaderProps {
  editor: Editor;
  removeLabel?: string;
  saveLabel?: string;
  submitLabel?: string;
  children: ReactNode;
}

/** A record's fields, with its bin above them and its save and submit buttons below. */
export function EditorScreen({
  editor,
  removeLabel = 'Delete draft',
  saveLabel = 'Save draft',
  submitLabel = 'Submit',
  actions,
  ...screen
}: Props) {
  return (
    <ScrollScreen
      {...screen}
      submitCount={editor.submitCount}
      actions={
        <>
          {actions}
          {editor.remove && (
            <IconButton icon="trash-outline" label={removeLabel} onPress={editor.remove} />
          )}
        </>
      }
      footer={
        <>
          <Button grow variant="outline" label={saveLabel} onPress={editor.saveAndLeave} />
          <Button grow label={submitLabel} busy={editor.busy} onPress={editor.submit} />
        </>
      }
    />
  );
}
