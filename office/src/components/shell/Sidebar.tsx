import { roleLabels } from '@triplicate/domain/company/person';
import { IoLogOutOutline } from 'react-icons/io5';
import { NavLink } from 'react-router';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { useViewer } from '@/context/ViewerContext';
import { useSignOut } from '@/hooks/useSession';
import { mayVisit, sectionGroups } from './sections';

function SectionGroup({ title, sections }: (typeof sectionGroups)[number]) {
  const viewer = useViewer();
  const shown = sections.filter(({ to }) => mayVisit(viewer, to));
  if (shown.length === 0) return null;

  return (
    <div className="flex gap-0.5 md:flex-col">
      <p className="hidden px-3 pb-1 text-xs text-secondary md:block">{title}</p>
      {shown.map(({ to, label, icon: Icon }) => (
        <NavLink
          key={to}
          to={to}
          className="flex min-h-9 items-center gap-3 whitespace-nowrap rounded-button px-3 font-medium text-secondary hover-tint aria-[current]:bg-violet-tint aria-[current]:text-violet"
        >
          <Icon aria-hidden size={20} />
          {label}
        </NavLink>
      ))}
    </div>
  );
}

export function Sidebar() {
  const { user, company } = useViewer();
  const signOut = useSignOut();

  return (
    <aside className="flex flex-wrap items-center gap-3 border-divider bg-tile p-3 max-md:border-b md:sticky md:top-0 md:h-screen md:w-56 md:shrink-0 md:flex-col md:flex-nowrap md:items-stretch md:border-r xl:w-64">
      <div className="flex min-w-0 items-center gap-3 p-2 max-md:flex-1">
        <img src="/logo.svg" alt="" className="size-10" />
        <div className="min-w-0">
          <p className="font-dm text-lg font-bold leading-tight">Triplicate</p>
          <p className="truncate text-xs text-secondary">{company.name}</p>
        </div>
      </div>

      <nav
        aria-label="Main"
        className="flex overflow-auto p-1 max-md:order-last max-md:w-full md:flex-1 md:flex-col md:gap-4"
      >
        {sectionGroups.map((group) => (
          <SectionGroup key={group.title} {...group} />
        ))}
      </nav>

      <div className="flex items-center gap-3 pl-2">
        <Avatar name={user.name} />
        <div className="min-w-0 flex-1 max-md:hidden">
          <p className="truncate font-medium">{user.name}</p>
          <p className="text-xs text-secondary">{roleLabels[user.role]}</p>
        </div>
        <IconButton icon={IoLogOutOutline} label="Sign out" onClick={() => signOut.mutate()} />
      </div>
    </aside>
  );
}
