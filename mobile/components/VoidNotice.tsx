import { Notice } from './Notice';

/** Shows nothing for a record that stands. */
export function VoidNotice({ reason }: { reason: string | null }) {
  if (reason === null) return null;
  return <Notice tone="grey" title="Voided by the office" message={reason} />;
}
