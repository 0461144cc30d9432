import { IoBusinessOutline } from 'react-icons/io5';
import { EmptyState } from '@/components/EmptyState';

export function NoProjectsAssigned() {
  return (
    <EmptyState
      icon={IoBusinessOutline}
      title="No projects assigned"
      message="You see the work of the projects that you are on. Ask your admin to add you."
    />
  );
}
