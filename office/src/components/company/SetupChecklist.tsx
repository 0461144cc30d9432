import { clsx } from 'clsx';
import { IoCheckmarkCircle, IoChevronForward, IoEllipseOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Meter } from '@/components/Meter';
import { TextLink } from '@/components/TextLink';
import { useViewer } from '@/context/ViewerContext';
import { useChecklist, useHideChecklist } from '@/hooks/useCompany';

const STEPS = [
  {
    name: 'company',
    to: '/company',
    title: 'Describe your company',
    detail: 'Address, logo, time zone and currency.',
  },
  {
    name: 'project',
    to: '/projects',
    title: 'Add a project',
    detail: 'Every record belongs to one.',
  },
  {
    name: 'trades',
    to: '/lists/trades',
    title: 'Add trades and rates',
    detail: 'Regular and overtime, by the hour.',
  },
  {
    name: 'employees',
    to: '/lists/employees',
    title: 'Import employees',
    detail: 'From your payroll’s spreadsheet.',
  },
  {
    name: 'materials',
    to: '/lists/materials',
    title: 'Import materials',
    detail: 'From a supplier’s price list, as it is.',
  },
  {
    name: 'people',
    to: '/people',
    title: 'Invite your foremen',
    detail: 'They sign in with their email address.',
  },
] as const;

function Step({ to, title, detail, done }: (typeof STEPS)[number] & { done: boolean }) {
  const Mark = done ? IoCheckmarkCircle : IoEllipseOutline;

  return (
    <Link to={to} className="flex h-full items-center gap-3 rounded-card bg-tile p-3 hover-tint">
      <Mark
        aria-hidden
        size={28}
        className={clsx('shrink-0', done ? 'text-green' : 'text-outline')}
      />
      <span className="min-w-0 flex-1">
        <span className="block font-medium">{title}</span>
        <span className="block text-xs text-secondary">{done ? 'Done' : detail}</span>
      </span>
      <IoChevronForward aria-hidden className="shrink-0 text-hint" />
    </Link>
  );
}

/** Guides a new company's admin, until every step is done or they hide it. */
export function SetupChecklist() {
  const { data: checklist } = useChecklist();
  const hide = useHideChecklist();
  const { user } = useViewer();
  if (!checklist || checklist.hidden) return null;

  const doneCount = STEPS.filter((step) => checklist.done[step.name]).length;
  if (doneCount === STEPS.length) return null;

  return (
    <Card
      title="Set up your company"
      actions={
        <Button variant="quiet" busy={hide.isPending} onClick={() => hide.mutate()}>
          Hide checklist
        </Button>
      }
    >
      <div className="flex items-center gap-3">
        <Meter share={doneCount / STEPS.length} className="flex-1" />
        <p className="text-secondary">
          {doneCount} of {STEPS.length} done
        </p>
      </div>
      <ol className="grid gap-3 sm:grid-cols-2 xl:grid-cols-3">
        {STEPS.map((step) => (
          <li key={step.name}>
            <Step {...step} done={checklist.done[step.name]} />
          </li>
        ))}
      </ol>
      {user.name === user.email && (
        <p className="text-secondary">
          Records show you as {user.email}. <TextLink to="/people">Add your name</TextLink>
        </p>
      )}
    </Card>
  );
}
