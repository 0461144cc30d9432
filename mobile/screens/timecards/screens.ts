import { NewTimecardScreen, TimecardEditorScreen } from './TimecardEditorScreen';
import { TimecardScreen } from './TimecardScreen';
import { TimecardsScreen } from './TimecardsScreen';

export const timecardScreens = {
  Timecards: TimecardsScreen,
  NewTimecard: NewTimecardScreen,
  TimecardEditor: TimecardEditorScreen,
  Timecard: TimecardScreen,
};
