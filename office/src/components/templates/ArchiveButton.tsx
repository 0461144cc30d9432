import type { Template } from '@triplicate/domain/templates/template';
import { Button, type ButtonVariant } from '@/components/Button';
import { useSetArchived } from '@/hooks/useTemplates';

export function ArchiveButton({
  template,
  variant,
}: {
  template: Template;
  variant: ButtonVariant;
}) {
  const setArchived = useSetArchived(template.id);
  const label = template.archived ? 'Restore' : 'Archive';

  return (
    <Button
      variant={variant}
      aria-label={`${label} ${template.name}`}
      busy={setArchived.isPending}
      onClick={() => setArchived.mutate(!template.archived)}
    >
      {label}
    </Button>
  );
}
