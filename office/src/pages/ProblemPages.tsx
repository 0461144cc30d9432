import { IoCompassOutline, IoConstructOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Button, buttonClasses } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function NotFoundPage() {
  return (
    <EmptyState
      icon={IoCompassOutline}
      title="There is no page here"
      message="Check the address, or start from the latest activity."
    >
      <Link to="/" className={buttonClasses()}>
        Go to Activity
      </Link>
    </EmptyState>
  );
}

export function BrokenPage() {
  return (
    <main>
      <EmptyState
        icon={IoConstructOutline}
        title="This page couldn’t load"
        message="Triplicate may have just been updated. Reloading usually helps."
      >
        <Button onClick={() => location.reload()}>Reload</Button>
      </EmptyState>
    </main>
  );
}
