import { fieldKinds, type FieldKind } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { KindSheet } from './KindSheet';

export function AddFieldButton({ onAdd }: { onAdd(kind: FieldKind): void }) {
  const [picking, setPicking] = useState(false);

  function open() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <>
      <Button variant="grey" icon="add" label="Add field" onPress={open} />
      {picking && <KindSheet kinds={fieldKinds} onPick={onAdd} onClose={() => setPicking(false)} />}
    </>
  );
}
