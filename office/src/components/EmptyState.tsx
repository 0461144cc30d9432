import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface Props {
  icon: IconType;
  title: string;
  /** One sentence that says what to do. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: Props) {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center gap-2 px-4 py-14 text-center">
      <span className="mb-3 grid size-24 -rotate-6 place-items-center rounded-sheet bg-violet-tint text-violet">
        <Icon aria-hidden size={44} />
      </span>
      <h2 className="font-dm text-xl font-semibold">{title}</h2>
      <p className="text-secondary">{message}</p>
      {children && <div className="mt-3 flex flex-wrap justify-center gap-3">{children}</div>}
    </div>
  );
}
