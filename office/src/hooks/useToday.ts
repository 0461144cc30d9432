import { dateIn } from '@triplicate/domain/values/dates';
import { useViewer } from '@/context/ViewerContext';

/** Today's date in the company's time zone. */
export function useToday() {
  return dateIn(useViewer().company.timeZone, new Date());
}
