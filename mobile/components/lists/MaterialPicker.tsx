import type { Material } from '@triplicate/domain/lists/entries';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { PickerSheet } from '@/components/PickerSheet';
import { useMaterialSearch, useRememberPicked } from '@/hooks/useLists';

interface Props {
  projectId: string;
  onPick(material: Material): void;
  /** Offers a line for something that is not on the list, and hands over what was searched for. */
  onUnlisted?(typed: string): void;
  /** Also called after a pick. */
  onClose(): void;
}

export function MaterialPicker({ projectId, onPick, onUnlisted, onClose }: Props) {
  const [search, setSearch] = useState('');
  const list = useMaterialSearch(projectId, search);
  const remember = useRememberPicked('material');

  function pick(material: Material) {
    onClose();
    onPick(material);
    remember([material]);
  }

  function addUnlisted() {
    onClose();
    onUnlisted?.(search.trim());
  }

  return (
    <PickerSheet
      title="Materials"
      search={search}
      onSearch={setSearch}
      items={list.rows}
      onEndReached={list.showMore}
      describe={({ name, code, unit, equipment }) => ({
        label: name,
        detail: [code, unit, equipment && 'Equipment'].filter(Boolean).join(' · '),
      })}
      emptyMessage="There are no materials yet. Ask the office to add them."
      onPick={pick}
      onClose={onClose}
    >
      {onUnlisted && (
        <Button
          variant="outline"
          icon="create-outline"
          label="Add something not listed"
          onPress={addUnlisted}
        />
      )}
    </PickerSheet>
  );
}
