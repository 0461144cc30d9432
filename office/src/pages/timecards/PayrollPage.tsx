import { isAdmin } from '@triplicate/domain/auth/access';
import { payPeriodSchema, type PayPeriod } from '@triplicate/domain/timecards/payroll';
import { Input } from '@/components/Fields';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { EarlierExports } from '@/components/timecards/EarlierExports';
import { PayrollRun } from '@/components/timecards/PayrollRun';
import { TimecardsFrame } from '@/components/timecards/TimecardsFrame';
import { useViewer } from '@/context/ViewerContext';
import { useFilter } from '@/hooks/useFilter';
import { usePayDays, usePayrollPreview } from '@/hooks/usePayroll';
import { useProjects } from '@/hooks/useProjects';

/** A clerk who is missing from one team would otherwise leave its crew unpaid without knowing. */
function OwnProjectsOnly() {
  const { data: projects } = useProjects();
  if (!projects) return null;

  const names = projects.filter(({ status }) => status === 'active').map(({ name }) => name);

  return (
    <Notice tone="blue" title="This covers only the projects that you are on">
      {names.join(', ') || 'You are on no active project'}. An admin can add you to others.
    </Notice>
  );
}

function Payroll({ period }: { period: PayPeriod }) {
  return (
    <Loaded query={usePayrollPreview(period)}>
      {(preview) => (
        <>
          <PayrollRun period={period} preview={preview} />
          <EarlierExports exports={preview.exports} />
        </>
      )}
    </Loaded>
  );
}

export default function PayrollPage() {
  const [projectId] = useFilter('project');
  const seesAll = isAdmin(useViewer());
  const [days, setDay] = usePayDays();
  const { data: period, error } = payPeriodSchema.safeParse({ ...days, projectId });

  const dayInput = (end: 'from' | 'to', label: string) => (
    <Input
      type="date"
      label={label}
      max="9999-12-31"
      className="w-48"
      value={days[end]}
      error={error?.issues.find((issue) => issue.path[0] === end)?.message}
      onChange={(event) => setDay(end, event.target.value)}
    />
  );

  return (
    <TimecardsFrame>
      <div className="flex flex-wrap gap-3">
        {dayInput('from', 'First day')}
        {dayInput('to', 'Last day')}
      </div>
      {!seesAll && !projectId && <OwnProjectsOnly />}
      {period && <Payroll period={period} />}
    </TimecardsFrame>
  );
}
