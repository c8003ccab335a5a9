// Words for the home tab, the rows that every list shares, and the add menu.
export const today = {
  mine: 'Mine',
  everyone: 'Everyone',
  groups: { overdue: 'Overdue', today: 'Today', ahead: 'Next 7 days' },
  freeToday: 'Nothing planned for today.',
  freeTodayMine: 'Nothing for you today.',
  loading: 'Fetching your household’s plans',

  empty: {
    title: 'Nothing planned',
    manager: 'Add the first thing on your mind, or start from a ready-made task.',
    mine: 'Nothing is yours in the next 7 days. The rest of the family’s plans are under Everyone.',
    helper: 'When the family shares a job or an event with you, it shows up here.',
    add: 'Add an item',
    templates: 'Browse templates',
  },
  undated: (count: number): string =>
    count === 1 ? '1 thing without a date' : `${count.toLocaleString()} things without a date`,
  undatedHint: 'Waiting in Lists',

  row: {
    missed: (count: number): string => `Missed ${count.toLocaleString()} times`,
    private: 'Private',
    weekly: 'Weekly',
    monthly: 'Monthly',
    until: (end: string): string => `Until ${end}`,
    lastDay: 'Last day',
    weekdayAndTime: (weekday: string, time: string): string => `${weekday} ${time}`,
  },

  catchUp: {
    message: (count: number): string => `${count.toLocaleString()} past dates are still open.`,
    all: (count: number): string =>
      count === 2 ? 'Mark both as done' : `Mark all ${count.toLocaleString()} as done`,
    latest: 'Mark only the latest as done',
    done: (count: number): string => `${count.toLocaleString()} dates marked as done`,
  },

  add: {
    title: 'Add',
    onDay: (day: string): string => `Add to ${day}`,
    inFolder: (folder: string): string => `Add to “${folder}”`,
    item: 'New item',
    itemHint: 'A task, chore, project or to-do',
    event: 'New event',
    eventHint: 'With a briefing for the caregiver, if you need one',
    templates: 'From a template',
    templatesHint: 'Ready-made tasks that you can edit',
  },
};
