export function TicketsTile(_props: { projectId: string }) {
  return null;
}
