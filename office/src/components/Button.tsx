import { clsx } from 'clsx';
import type { ComponentProps, MouseEvent } from 'react';
import type { IconType } from 'react-icons';

const VARIANTS = {
  primary: 'bg-brand bg-gradient text-white hover:brightness-110',
  outline: 'border border-outline hover:bg-card',
  danger: 'bg-destructive text-white hover:brightness-90',
  quiet: 'text-accent hover:bg-card',
};

export type ButtonVariant = keyof typeof VARIANTS;

/** For a link that should look like a button. */
export function buttonClasses(variant: ButtonVariant = 'primary'): string {
  return clsx(
    'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-button px-4 font-medium motion-safe:transition active:opacity-80 disabled:opacity-50 aria-busy:cursor-progress aria-busy:opacity-50',
    VARIANTS[variant],
  );
}

/** A busy button ignores presses. It isn't `disabled`, which would take the focus from it. */
const WHILE_BUSY = {
  'aria-busy': true,
  'aria-disabled': true,
  onClick: (event: MouseEvent) => event.preventDefault(),
};

interface Props extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: IconType;
  busy?: boolean;
}

export function Button({ variant, icon: Icon, busy, className, children, ...props }: Props) {
  return (
    <button
      type="button"
      className={clsx(buttonClasses(variant), className)}
      {...props}
      {...(busy && WHILE_BUSY)}
    >
      {Icon && <Icon aria-hidden size={18} />}
      {children}
    </button>
  );
}

export function IconButton({
  icon: Icon,
  label,
  busy,
  ...props
}: ComponentProps<'button'> & { icon: IconType; label: string; busy?: boolean }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="inline-grid size-10 shrink-0 place-items-center rounded-button text-secondary hover-tint disabled:opacity-40 aria-busy:opacity-40"
      {...props}
      {...(busy && WHILE_BUSY)}
    >
      <Icon aria-hidden size={20} />
    </button>
  );
}
