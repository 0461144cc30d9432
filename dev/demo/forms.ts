import type { Answers } from '@triplicate/domain/forms/answers';
import {
  dailyReport,
  preTaskPlan,
  safetyReport,
  toolboxTalk,
} from '@triplicate/domain/templates/library';
import type { Template } from '@triplicate/domain/templates/template';
import type { Member } from '../fixtures/company.ts';
import { formChange, newRows } from '../fixtures/forms.ts';
import { withSignatures } from '../fixtures/signed-forms.ts';
import type { Demo } from './company.ts';
import { DAILY_NOTES } from './daily-reports.ts';
import { workingDaysAgo } from './days.ts';

const CREW_SIZE = 4;
const DAYS_WITH_PHOTOS = 3;

const LADDER_TALK: Answers = {
  time: '06:45',
  topic: 'Working from ladders',
  points:
    'Inspect before each use. Keep three points of contact. Never stand on the top two steps.',
  concerns: 'The 8 ft stepladder has a bent spreader. It is tagged out.',
};

const SAFETY_WALK: Answers = {
  time: '10:30',
  area: 'Level 2 and the roof',
  housekeeping: 'Pass',
  protection: 'Pass',
  falls: 'Fail',
  ladders: 'Pass',
  electrical: 'Pass',
  tools: 'Pass',
  excavations: 'Not applicable',
  fire: 'Pass',
  chemicals: 'Not applicable',
  firstAid: 'Pass',
  findings: newRows({
    finding: 'The cover over the riser opening at grid D4 is loose.',
    action: 'Screw it down and mark it HOLE.',
    owner: 'Northgate Builders',
    due: workingDaysAgo(2).date,
  }),
};

const FEEDER_PULL: Answers = {
  task: 'Pull feeders to panels 2A and 2B',
  location: 'Main electrical room and level 2',
  steps: newRows(
    {
      step: 'Isolate the switchboard',
      hazard: 'Shock, arc flash',
      control: 'Lock out, tag and test for voltage.',
    },
    {
      step: 'Set up the reels',
      hazard: 'Crushed hands',
      control: 'Two people to a reel, on chocked jacks.',
    },
    {
      step: 'Pull',
      hazard: 'Rope snapping back',
      control: 'Tape off the line of pull and stay on the radio.',
    },
  ),
  protection: ['Hard hat', 'Safety glasses', 'Gloves', 'Arc-rated clothing'],
  permits: ['Lockout/tagout'],
  musterPoint: 'North gate on Alder Street',
  toolsInspected: true,
};

export async function seedForms(demo: Demo) {
  const { clock, foreman, superintendent, clinic, employees, trades } = demo;
  const crew = employees.slice(0, CREW_SIZE);
  const crewHours = crew.map(({ id, name, tradeId }) => ({
    employee: { id, name },
    trade: Object.values(trades).find((trade) => trade.id === tradeId)?.name ?? '',
    regHours: '8',
    otHours: '0',
  }));

  async function submit(author: Member, instant: string, template: Template, answers: Answers) {
    const at = clock.turnTo(instant);
    const signed = await withSignatures(author, template, answers, { crew, signedAt: at });

    await author.send(formChange(clinic.id, template, signed, { updatedAt: at }));
  }

  for (const [index, notes] of DAILY_NOTES.entries()) {
    const daysAgo = DAILY_NOTES.length - index;
    const { date, morning, endOfShift } = workingDaysAgo(daysAgo);

    if (daysAgo === 4) await submit(foreman, morning, toolboxTalk, { date, ...LADDER_TALK });
    if (daysAgo === 3) {
      await submit(superintendent, endOfShift, safetyReport, { date, ...SAFETY_WALK });
    }
    if (daysAgo === 1) await submit(foreman, morning, preTaskPlan, { date, ...FEEDER_PULL });

    clock.turnTo(morning);
    const variants = daysAgo <= DAYS_WITH_PHOTOS ? [index, index + 4] : [];
    const photos = await Promise.all(variants.map((variant) => clock.takePhoto(foreman, variant)));
    const report = { date, ...notes, photos, crew: newRows(...crewHours) };
    await submit(foreman, endOfShift, dailyReport, report);
  }
}
