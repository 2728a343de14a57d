/** Returns the ISO date `monthCount` months after the local `date`, at most that month's last day. */
export function addMonths(date: Date, monthCount: number): string {
  const year = date.getFullYear();
  const month = date.getMonth() + monthCount;
  const sameDay = Date.UTC(year, month, date.getDate());
  const lastDay = Date.UTC(year, month + 1, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
}
