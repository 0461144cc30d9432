import type { Answers } from '@triplicate/domain/forms/answers';
import { newRows } from '../fixtures/forms.ts';

/** Two weeks on the clinic, oldest first. */
export const DAILY_NOTES: Answers[] = [
  {
    weather: 'Cloudy',
    temperature: '44',
    work: 'Laid out level 2 and marked wall boxes for framing.',
  },
  {
    weather: 'Rain',
    temperature: '41',
    work: 'Set hangers and strut along the level 2 corridor.',
    deliveries: newRows({
      goods: '2,000 ft of 1" EMT',
      supplier: 'Puget Electric Supply',
      time: '07:40',
    }),
  },
  {
    weather: 'High wind',
    temperature: '39',
    work: 'Moved indoors and built racks for the electrical room.',
    delays: newRows({
      cause: 'Weather',
      details: 'No roof work in gusts over 35 mph.',
      hoursLost: '6',
    }),
  },
  { weather: 'Cloudy', temperature: '43', work: 'Cored four sleeves between levels 1 and 2.' },
  { weather: 'Clear', temperature: '38', work: 'Mounted the tubs for panels 2A and 2B.' },
  {
    weather: 'Rain',
    temperature: '45',
    work: 'Finished the in-wall rough-in on level 1, east wing. It passed inspection.',
    visitors: newRows({
      name: 'Helen Marsh',
      company: 'City of Tacoma',
      purpose: 'Rough-in inspection',
    }),
  },
  { weather: 'Rain', temperature: '46', work: 'Ran nurse call conduit to the level 2 station.' },
  {
    weather: 'Cloudy',
    temperature: '44',
    work: 'Roughed in exam rooms 201 to 208. Set boxes and ran home runs to panel 2A.',
  },
  {
    weather: 'Clear',
    temperature: '40',
    work: 'Hung cable tray in the level 2 corridor, grid C to F.',
  },
  {
    weather: 'Cloudy',
    temperature: '42',
    work: 'Pulled feeders from the main switchboard to panels 2A and 2B.',
    areas: newRows(
      { area: 'Main electrical room', progress: 'Both feeders pulled, tested and labelled.' },
      { area: 'Level 2 corridor', progress: 'Tray bonded from grid C to F.' },
    ),
    equipment: newRows({ item: 'Cable tugger', hoursUsed: '5', hoursIdle: '3' }),
    delays: newRows({
      cause: 'Other trades',
      details: 'Drywall was stacked in front of panel 2B.',
      hoursLost: '1.5',
    }),
    tomorrow: 'Terminate both feeders, then start branch wiring in the exam rooms.',
  },
];
