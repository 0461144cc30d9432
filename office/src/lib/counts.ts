export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Such as "20,000 rows". */
export function rowsOf(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'row' : 'rows'}`;
}
