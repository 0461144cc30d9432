import { NavLink } from 'react-router';

/** Tabs that are each a page with its own address. */
export function TabLinks({
  label,
  tabs,
}: {
  label: string;
  tabs: { to: string; label: string }[];
}) {
  return (
    <nav aria-label={label} className="flex flex-wrap border-b border-divider">
      {tabs.map((tab) => (
        <NavLink
          key={tab.to}
          end
          to={tab.to}
          className="-mb-px border-b-2 border-transparent px-4 py-2.5 font-medium text-secondary hover:text-ink aria-[current]:border-accent aria-[current]:text-accent"
        >
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}
