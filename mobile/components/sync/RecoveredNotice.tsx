import { Notice } from '@/components/Notice';

export function RecoveredNotice({ what }: { what: string }) {
  return (
    <Notice
      tone="violet"
      title="Recovered draft"
      message={`This ${what} was changed on another device. This copy keeps what you had entered here. Compare the two, so that nothing is sent twice.`}
    />
  );
}
