import { clsx } from 'clsx';
import { useId, type ComponentProps, type ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';

interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a filter bar or a table's cell. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  required?: boolean;
  className?: string;
}

/** Splits a field's props into those of its frame and those of its control, and ties the two. */
function useField<Rest>({
  label,
  hideLabel,
  hint,
  error,
  required,
  className,
  ...rest
}: FieldProps & Rest) {
  const id = useId();

  const control = {
    ...rest,
    id,
    'aria-required': required,
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? `${id}-note` : undefined,
    className: clsx(
      'min-h-11 w-full rounded-button border px-3 py-2 placeholder:text-hint disabled:opacity-60',
      error ? 'border-danger bg-invalid' : 'border-outline bg-card',
    ),
  };

  return { frame: { id, label, hideLabel, hint, error, required, className }, control };
}

function Frame({
  id,
  label,
  hideLabel,
  hint,
  error,
  required,
  className,
  children,
}: FieldProps & { id: string; children: ReactNode }) {
  return (
    <div className={clsx('relative flex min-w-0 flex-col gap-1.5', className)}>
      <div className={hideLabel ? 'sr-only' : 'font-medium'}>
        <label htmlFor={id}>{label}</label>
        {required && (
          <span aria-hidden className="text-danger">
            {' '}
            *
          </span>
        )}
      </div>
      {children}
      {error && (
        <p id={`${id}-note`} role="alert" className="text-danger">
          {error}
        </p>
      )}
      {hint && !error && (
        <p id={`${id}-note`} className="text-xs text-secondary">
          {hint}
        </p>
      )}
    </div>
  );
}

export function Input(props: FieldProps & ComponentProps<'input'>) {
  const { frame, control } = useField(props);
  return (
    <Frame {...frame}>
      <input {...control} />
    </Frame>
  );
}

export function TextArea(props: FieldProps & ComponentProps<'textarea'>) {
  const { frame, control } = useField(props);
  return (
    <Frame {...frame}>
      <textarea rows={4} {...control} />
    </Frame>
  );
}

export function Select(props: FieldProps & ComponentProps<'select'>) {
  const { frame, control } = useField(props);
  return (
    <Frame {...frame}>
      <div className="relative">
        <select {...control} className={clsx(control.className, 'appearance-none truncate pr-9')} />
        <IoChevronDown
          aria-hidden
          size={16}
          className="pointer-events-none absolute inset-y-0 right-3 my-auto text-secondary"
        />
      </div>
    </Frame>
  );
}

export function NamedOptions({ of = [] }: { of: { id: string; name: string }[] | undefined }) {
  return of.map(({ id, name }) => (
    <option key={id} value={id}>
      {name}
    </option>
  ));
}

export function Checkbox({
  label,
  hint,
  ...input
}: Pick<FieldProps, 'label' | 'hint'> & ComponentProps<'input'>) {
  return (
    <label className="flex items-start gap-3 py-1.5">
      <input type="checkbox" className="size-5 shrink-0 accent-brand" {...input} />
      <span className="min-w-0">
        {label}
        {hint && <span className="block text-xs text-secondary">{hint}</span>}
      </span>
    </label>
  );
}
