import { avatarColorOf } from '@triplicate/domain/look/tokens';
import { initialsOf } from '@triplicate/domain/values/text';

export function Avatar({ name }: { name: string }) {
  return (
    <span
      aria-hidden
      style={{ background: avatarColorOf(name) }}
      className="grid size-9 shrink-0 place-items-center rounded-full text-xs font-medium text-toast-title"
    >
      {initialsOf(name)}
    </span>
  );
}
