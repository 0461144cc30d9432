import { NOT_AVAILABLE } from '@triplicate/domain/auth/access';
import { IoCompassOutline, IoConstructOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Button } from '@/components/Button';
import { ButtonLink } from '@/components/ButtonLink';
import { EmptyState } from '@/components/EmptyState';

export function NotFoundPage() {
  return (
    <EmptyState
      wholePage
      icon={IoCompassOutline}
      title="There is no page here"
      message="Check the address, or start from the latest activity."
    >
      <ButtonLink to="/">Go to Activity</ButtonLink>
    </EmptyState>
  );
}

export function NotAllowedPage() {
  return (
    <EmptyState
      wholePage
      icon={IoLockClosedOutline}
      title="You can’t open this page"
      message={NOT_AVAILABLE}
    />
  );
}

export function BrokenPage() {
  return (
    <main>
      <EmptyState
        wholePage
        icon={IoConstructOutline}
        title="This page couldn’t load"
        message="Triplicate may have just been updated. Reloading usually helps."
      >
        <Button onClick={() => location.reload()}>Reload</Button>
      </EmptyState>
    </main>
  );
}
