import { clsx } from 'clsx';
import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoCopyOutline,
  IoCreateOutline,
  IoTimeOutline,
  IoWarning,
} from 'react-icons/io5';

const MARKS = {
  submitted: { label: 'Waiting for approval', Icon: IoTimeOutline, color: 'text-blue' },
  approved: { label: 'Approved', Icon: IoCheckmarkCircle, color: 'text-green' },
  rejected: { label: 'Rejected', Icon: IoCloseCircle, color: 'text-red' },
  unsigned: { label: 'Not signed', Icon: IoCreateOutline, color: 'text-orange' },
  twoCards: { label: 'On two cards of one project', Icon: IoCopyOutline, color: 'text-orange' },
  overDay: { label: 'Over 24 hours in a day', Icon: IoAlertCircle, color: 'text-red' },
  overWeek: { label: 'Over 40 regular hours', Icon: IoWarning, color: 'text-orange' },
};

export function Mark({ of }: { of: keyof typeof MARKS }) {
  const { label, Icon, color } = MARKS[of];
  return (
    <Icon
      role="img"
      aria-label={label}
      title={label}
      size={15}
      className={clsx('shrink-0', color)}
    />
  );
}

export function MarksKey() {
  return (
    <ul aria-label="Key" className="flex flex-wrap gap-x-5 gap-y-1 text-xs text-secondary">
      {Object.values(MARKS).map(({ label, Icon, color }) => (
        <li key={label} className="flex items-center gap-1.5">
          <Icon aria-hidden size={15} className={color} />
          {label}
        </li>
      ))}
      <li>8 + 2 is regular + overtime</li>
    </ul>
  );
}
