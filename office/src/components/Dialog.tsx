import { clsx } from 'clsx';
import {
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import type { IconType } from 'react-icons';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  icon: IconType;
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  wide?: boolean;
  /** The mutation that confirming runs. Its error shows in the dialog. */
  action: { isPending: boolean; error: Error | null; reset?(): void };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** A question or a short form over the page, for as long as it is mounted. */
export function Dialog({
  icon: Icon,
  title,
  message,
  confirmLabel,
  danger,
  wide,
  action,
  onConfirm,
  onClose,
  children,
}: Props) {
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const messageId = useId();
  const hasTyped = useRef(false);
  const [warned, setWarned] = useState(false);

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function cancel() {
    // Otherwise the error would greet whoever opens this next.
    if (action.error) action.reset?.();
    onClose();
  }

  function onEscape(event: SyntheticEvent) {
    if (!hasTyped.current || warned || !event.cancelable) return cancel();

    event.preventDefault();
    setWarned(true);
  }

  return (
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      aria-describedby={message && messageId}
      onCancel={onEscape}
      onInput={() => (hasTyped.current = true)}
      className={clsx(
        '!m-auto w-[calc(100%-1.5rem)] scroll-pb-28 rounded-sheet border border-divider bg-sheet px-6 pb-0 pt-6 text-left text-ink backdrop:bg-black/50',
        wide ? 'max-w-2xl' : 'max-w-md',
      )}
    >
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <span
          className={clsx(
            'grid size-12 place-items-center rounded-full',
            danger ? 'bg-red-tint text-red' : 'bg-violet-tint text-violet',
          )}
        >
          <Icon aria-hidden size={24} />
        </span>
        <div className="space-y-1">
          <h2 id={titleId} className="font-dm text-xl font-semibold">
            {title}
          </h2>
          {message && (
            <p id={messageId} className="text-secondary">
              {message}
            </p>
          )}
        </div>
        {children}
        <div className="sticky bottom-0 -mx-6 space-y-4 bg-sheet px-6 pb-6 pt-2">
          {action.error && <Notice tone="red" title={action.error.message} />}
          {warned && <Notice tone="orange" title="Press Esc again to close without saving." />}
          <div className="grid grid-cols-2 gap-3">
            <Button variant="outline" onClick={cancel}>
              Cancel
            </Button>
            <Button type="submit" variant={danger ? 'danger' : 'primary'} busy={action.isPending}>
              {confirmLabel}
            </Button>
          </div>
        </div>
      </form>
    </dialog>
  );
}
