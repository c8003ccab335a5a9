// The Template Picker. The templates' own words are in assets/templates.json.
const items = (count: number): string => (count === 1 ? '1 item' : `${count} items`);

export const templates = {
  intro: 'Tick what your family needs, or tap one to make it your own first.',
  stageFilter: 'Show ideas for',
  everyStage: 'All',
  stages: {
    expecting: 'Expecting',
    infant: 'A baby',
    children: 'Children',
    elders: 'Elder care',
  },
  custom: 'Custom task',
  customIn: (category: string): string => `Custom task in ${category}`,
  pick: (title: string): string => `Pick: ${title}`,
  added: 'Added',
  skip: 'Skip',
  clear: 'Clear',
  addPicked: (count: number): string => `Add ${items(count)}`,
  addedPicked: (count: number): string => `Added ${items(count)} to your lists, with no date yet.`,
};
