import { Chip } from '@/components/Chip';

export function RemovableChip({ label, onRemove }: { label: string; onRemove(): void }) {
  return (
    <Chip
      selected
      role="button"
      icon="close"
      label={label}
      accessibilityLabel={`Remove ${label}`}
      onPress={onRemove}
    />
  );
}
