import type { ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';

interface Props {
  title: string;
  subtitle?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, back, actions, children }: Props) {
  return (
    <div className="flex flex-col gap-5">
      <title>{`${title} · Triplicate`}</title>
      <header className="flex flex-wrap items-end justify-between gap-4">
        <div className="min-w-0 space-y-1">
          {back && (
            <Link
              to={back.to}
              className="inline-flex items-center gap-1 py-1 font-medium text-accent hover:underline"
            >
              <IoChevronBack aria-hidden />
              {back.label}
            </Link>
          )}
          <h1 className="font-dm text-2xl font-bold">{title}</h1>
          {subtitle && <div className="text-secondary">{subtitle}</div>}
        </div>
        {actions && <div className="flex flex-wrap items-end gap-3">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

/** A record's own content, with its facts and history beside it. */
export function DetailColumns({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_22rem]">
      <div className="flex flex-col gap-5">{children}</div>
      <div className="flex flex-col gap-5">{aside}</div>
    </div>
  );
}
