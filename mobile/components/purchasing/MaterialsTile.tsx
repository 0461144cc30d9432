export function MaterialsTile(_props: { projectId: string }) {
  return null;
}
