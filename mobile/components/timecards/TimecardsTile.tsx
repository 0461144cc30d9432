export function TimecardsTile(_props: { projectId: string }) {
  return null;
}
