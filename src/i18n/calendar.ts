export const calendar = {
  month: 'Month',
  agenda: 'Agenda',
  previous: 'Previous month',
  next: 'Next month',
  toToday: 'Go to today',
  people: 'Show whose plans',
  everyone: 'Everyone',
  planned: (count: number): string =>
    count === 0 ? 'nothing planned' : `${count.toLocaleString()} planned`,
  nearDay: (near: string, day: string): string => `${near} • ${day}`,
  freeDay: 'Nothing planned for this day.',
  freeDayFor: (names: string): string => `Nothing for ${names} on this day.`,
  freeUntil: (day: string): string => `Nothing planned up to ${day}`,
  freeUntilFor: (names: string, day: string): string => `Nothing for ${names} up to ${day}`,
  later: 'Show later dates',
};
