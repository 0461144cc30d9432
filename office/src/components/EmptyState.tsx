import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface Props {
  icon: IconType;
  title: string;
  /** One sentence that says what to do. */
  message: string;
  /** It stands in place of a page, so its title is the page's. */
  wholePage?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, wholePage, children }: Props) {
  const Heading = wholePage ? 'h1' : 'h2';

  return (
    <div className="mx-auto flex max-w-md flex-col items-center gap-2 px-4 py-14 text-center">
      <span className="mb-3 grid size-24 -rotate-6 place-items-center rounded-sheet bg-violet-tint text-violet">
        <Icon aria-hidden size={44} />
      </span>
      <Heading className="font-dm text-xl font-semibold">{title}</Heading>
      <p className="text-balance text-secondary">{message}</p>
      {children && <div className="mt-3 flex flex-wrap justify-center gap-3">{children}</div>}
    </div>
  );
}

interface ListProps extends Pick<Props, 'icon' | 'message'> {
  /** What the list holds, in the plural. */
  of: string;
  filtered: boolean;
}

/** A list with nothing in it yet, or with nothing that passes its filters. */
export function EmptyList({ icon, of, filtered, message }: ListProps) {
  if (!filtered) return <EmptyState icon={icon} title={`No ${of} yet`} message={message} />;

  return (
    <EmptyState icon={icon} title={`No ${of} match`} message="Change the filters to see more." />
  );
}
