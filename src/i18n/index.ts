// Every word on screen, in one typed table with a file for each subject.
import { alerts } from './alerts';
import { briefing } from './briefing';
import { calendar } from './calendar';
import { care } from './care';
import { common } from './common';
import { editor } from './editor';
import { entry } from './entry';
import { items } from './items';
import { lists } from './lists';
import { members } from './members';
import { notes } from './notes';
import { photos } from './photos';
import { schedule } from './schedule';
import { settings } from './settings';
import { sync } from './sync';
import { templates } from './templates';
import { today } from './today';

export const t = {
  alerts,
  briefing,
  calendar,
  care,
  common,
  editor,
  entry,
  items,
  lists,
  members,
  notes,
  photos,
  schedule,
  settings,
  sync,
  templates,
  today,
};
