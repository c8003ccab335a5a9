// Words for dates, times, repeats and lists.
const ORDINAL_ENDINGS: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

export const schedule = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  allDay: 'All day',
  noDate: 'No date',
  dayAndTime: (day: string, time: string): string => `${day}, ${time}`,
  withZone: (text: string, city: string): string => `${text} • ${city} time`,
  span: (from: string, to: string): string => `${from} to ${to}`,
  list: (words: readonly string[]): string =>
    [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' and '),

  everyDays: (interval: number): string =>
    interval === 1 ? 'Every day' : `Every ${interval} days`,
  everyWeekday: 'Every weekday',
  everyWeek: (weekdays: string): string => `Every ${weekdays}`,
  everyMonth: (day: number): string =>
    day === 31 ? 'Monthly on the last day' : `Monthly on the ${day}${ORDINAL_ENDINGS[day] ?? 'th'}`,
};
