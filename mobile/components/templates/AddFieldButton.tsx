import { fieldKinds, type FieldKind } from '@triplicate/domain/templates/template';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { KindSheet } from './KindSheet';

export function AddFieldButton({ onAdd }: { onAdd(kind: FieldKind): void }) {
  const [picking, setPicking] = useState(false);

  return (
    <>
      <Button variant="grey" icon="add" label="Add field" onPress={() => setPicking(true)} />
      {picking && <KindSheet kinds={fieldKinds} onPick={onAdd} onClose={() => setPicking(false)} />}
    </>
  );
}
