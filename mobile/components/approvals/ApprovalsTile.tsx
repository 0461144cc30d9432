export function ApprovalsTile(_props: { projectId: string }) {
  return null;
}
