import { showToast } from '@/components/Toasts';
import { useDevice } from '@/context/DeviceContext';
import { Refused, Unreachable } from '@/lib/api';

const DEVICE_FAULT = 'This device may be out of space. Free some and try again.';

/** Gives the user's words for an error, and reports it if it was not expected. */
export function useExplain(): (error: unknown) => string {
  const { reportError } = useDevice();

  return (error) => {
    if (error instanceof Refused || error instanceof Unreachable) return error.message;

    reportError(error);
    return DEVICE_FAULT;
  };
}

export function useShowFailure(): (title: string, error: unknown) => void {
  const explain = useExplain();
  return (title, error) => showToast('error', title, explain(error));
}
