import { IoWarningOutline } from 'react-icons/io5';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from './Dialog';

const NO_ACTION = { isPending: false, error: null };

const askFirst = (event: BeforeUnloadEvent) => event.preventDefault();

/** Asks before the page is left or closed, for as long as it is mounted. */
export function UnsavedChanges() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(askFirst);

  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog
      danger
      icon={IoWarningOutline}
      title="Leave without saving?"
      message="Your changes on this page will be lost."
      confirmLabel="Leave"
      action={NO_ACTION}
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    />
  );
}
