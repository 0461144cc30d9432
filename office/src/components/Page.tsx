import { useEffect, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { useLastListStore } from '@/store/lastListStore';
import { BackLink, type WayBack } from './BackLink';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Left out for a list. */
  back?: WayBack;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, back, actions, children }: Props) {
  const { pathname, search } = useLocation();
  const isList = !back;

  useEffect(() => {
    if (isList) useLastListStore.setState({ pathname, search });
  }, [isList, pathname, search]);

  return (
    <div className="flex flex-col gap-5">
      <title>{`${title} · Triplicate`}</title>
      <header className="flex flex-wrap items-end justify-between gap-4">
        <div className="min-w-0 space-y-1">
          {back && <BackLink {...back} />}
          <h1 className="font-dm text-2xl font-bold">{title}</h1>
          {subtitle && <div className="text-secondary">{subtitle}</div>}
        </div>
        {actions && <div className="flex flex-wrap items-end gap-3">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

/** A record's pills and its project, under its title. */
export function RecordSubtitle({
  project,
  children,
}: {
  project: { name: string };
  children: ReactNode;
}) {
  return (
    <span className="flex flex-wrap items-center gap-3">
      {children}
      {project.name}
    </span>
  );
}

interface ColumnsProps {
  aside: ReactNode;
  /** Something long, which follows the aside where the window has room for only one column. */
  last?: ReactNode;
  children: ReactNode;
}

/** A record's own content, with its facts and history beside it. */
export function DetailColumns({ aside, last, children }: ColumnsProps) {
  return (
    <div className="grid grid-cols-1 items-start gap-x-5 xl:grid-cols-[minmax(0,1fr)_22rem] xl:grid-rows-[auto_1fr]">
      <div className="flex flex-col gap-5">{children}</div>
      <div className="flex flex-col gap-5 max-xl:mt-5 xl:row-span-2">{aside}</div>
      {last && <div className="mt-5 flex flex-col gap-3">{last}</div>}
    </div>
  );
}
