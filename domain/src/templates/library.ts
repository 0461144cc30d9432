import { column, field } from './fields.ts';
import type { Template } from './template.ts';

const required = true;

export const dailyReport: Template = {
  id: '6f1c1d0e-7a55-4d0b-9c3e-000000000001',
  version: 1,
  companyId: null,
  name: 'Daily report',
  category: 'daily',
  archived: false,
  fields: [
    field('date', 'date', 'Date', { required }),
    field('choice', 'weather', 'Weather', {
      options: ['Clear', 'Cloudy', 'Rain', 'Snow', 'High wind'],
    }),
    field('number', 'temperature', 'Temperature'),

    field('heading', 'workHeading', 'Today’s work'),
    field('rows', 'crew', 'Crew and hours', {
      columns: [
        column('employee', 'employee', 'Employee', { required }),
        column('shortText', 'trade', 'Trade'),
        column('number', 'regHours', 'Regular hours'),
        column('number', 'otHours', 'Overtime hours'),
      ],
    }),
    field('text', 'work', 'Work completed', { required }),
    field('rows', 'areas', 'Work by area', {
      columns: [
        column('shortText', 'area', 'Area', { required }),
        column('text', 'progress', 'Progress', { required }),
      ],
    }),

    field('heading', 'siteHeading', 'On site'),
    field('rows', 'equipment', 'Equipment', {
      columns: [
        column('shortText', 'item', 'Machine or tool', { required }),
        column('number', 'hoursUsed', 'Hours used'),
        column('number', 'hoursIdle', 'Hours idle'),
      ],
    }),
    field('rows', 'deliveries', 'Deliveries', {
      columns: [
        column('shortText', 'goods', 'What arrived', { required }),
        column('shortText', 'supplier', 'Supplier'),
        column('time', 'time', 'Time'),
      ],
    }),
    field('rows', 'delays', 'Delays', {
      columns: [
        column('choice', 'cause', 'Cause', {
          required,
          options: [
            'Weather',
            'Other trades',
            'Material',
            'Equipment',
            'Design',
            'Inspection',
            'Access',
            'Other',
          ],
        }),
        column('text', 'details', 'What happened'),
        column('number', 'hoursLost', 'Hours lost', { required }),
      ],
    }),
    field('rows', 'visitors', 'Visitors', {
      columns: [
        column('shortText', 'name', 'Name', { required }),
        column('shortText', 'company', 'Company'),
        column('shortText', 'purpose', 'Purpose'),
      ],
    }),

    field('heading', 'closeHeading', 'End of day'),
    field('text', 'tomorrow', 'Tomorrow’s plan'),
    field('photo', 'photos', 'Photos'),
    field('signature', 'signature', 'Foreman’s signature'),
  ],
};

export const preTaskPlan: Template = {
  id: '6f1c1d0e-7a55-4d0b-9c3e-000000000002',
  version: 1,
  companyId: null,
  name: 'Pre-task plan',
  category: 'pretask',
  archived: false,
  fields: [
    field('date', 'date', 'Date', { required }),
    field('shortText', 'task', 'Task', { required }),
    field('shortText', 'location', 'Location'),

    field('heading', 'hazardsHeading', 'Hazards and controls'),
    field('rows', 'steps', 'Steps', {
      required,
      columns: [
        column('shortText', 'step', 'Step', { required }),
        column('shortText', 'hazard', 'Hazard', { required }),
        column('text', 'control', 'Control', { required }),
      ],
    }),
    field('multipleChoice', 'protection', 'Protective equipment', {
      required,
      options: [
        'Hard hat',
        'Safety glasses',
        'Gloves',
        'High-visibility vest',
        'Safety boots',
        'Hearing protection',
        'Face shield',
        'Respirator',
        'Fall harness',
        'Arc-rated clothing',
      ],
    }),
    field('multipleChoice', 'permits', 'Permits', {
      options: [
        'Hot work',
        'Confined space',
        'Lockout/tagout',
        'Energized work',
        'Excavation',
        'Crane lift',
      ],
    }),

    field('heading', 'startHeading', 'Before work starts'),
    field('shortText', 'musterPoint', 'Muster point', { required }),
    field('employee', 'firstAider', 'First aider'),
    field('checkbox', 'toolsInspected', 'Tools and equipment inspected'),
    field('crewSignOn', 'signOn', 'Crew sign-on', { required }),
  ],
};

const verdict = { required, options: ['Pass', 'Fail', 'Not applicable'] };

export const safetyReport: Template = {
  id: '6f1c1d0e-7a55-4d0b-9c3e-000000000003',
  version: 1,
  companyId: null,
  name: 'Safety report',
  category: 'safety',
  archived: false,
  fields: [
    field('date', 'date', 'Date', { required }),
    field('time', 'time', 'Time'),
    field('shortText', 'area', 'Area inspected', { required }),

    field('heading', 'checklistHeading', 'Checklist'),
    field('choice', 'housekeeping', 'Housekeeping and access', verdict),
    field('choice', 'protection', 'Protective equipment', verdict),
    field('choice', 'falls', 'Fall protection and openings', verdict),
    field('choice', 'ladders', 'Ladders, scaffolds and lifts', verdict),
    field('choice', 'electrical', 'Electrical and lockout', verdict),
    field('choice', 'tools', 'Tools and machinery', verdict),
    field('choice', 'excavations', 'Excavations and confined spaces', verdict),
    field('choice', 'fire', 'Fire prevention and hot work', verdict),
    field('choice', 'chemicals', 'Chemicals and dust', verdict),
    field('choice', 'firstAid', 'First aid and emergency plan', verdict),

    field('heading', 'followUpHeading', 'Follow-up'),
    field('rows', 'findings', 'Findings', {
      columns: [
        column('shortText', 'finding', 'Finding', { required }),
        column('text', 'action', 'Action', { required }),
        column('shortText', 'owner', 'Owner', { required }),
        column('date', 'due', 'Due date', { required }),
      ],
    }),
    field('photo', 'photos', 'Photos'),
    field('signature', 'signature', 'Inspector’s signature', { required }),
  ],
};

const effect = { options: ['Yes', 'No', 'Not known yet'] };

export const rfi: Template = {
  id: '6f1c1d0e-7a55-4d0b-9c3e-000000000004',
  version: 1,
  companyId: null,
  name: 'RFI',
  category: 'rfi',
  archived: false,
  fields: [
    field('shortText', 'subject', 'Subject', { required }),
    field('shortText', 'drawing', 'Drawing reference'),
    field('shortText', 'spec', 'Spec reference'),
    field('text', 'question', 'Question', { required }),
    field('text', 'proposal', 'Proposed solution'),
    field('date', 'neededBy', 'Date needed'),
    field('photo', 'photos', 'Photos'),

    field('heading', 'effectHeading', 'Cost and schedule'),
    field('choice', 'affectsCost', 'Affects the cost', effect),
    field('currency', 'cost', 'Estimated cost'),
    field('choice', 'affectsSchedule', 'Affects the schedule', effect),
    field('number', 'days', 'Estimated days'),
  ],
};

export const toolboxTalk: Template = {
  id: '6f1c1d0e-7a55-4d0b-9c3e-000000000005',
  version: 1,
  companyId: null,
  name: 'Toolbox talk',
  category: 'attendance',
  archived: false,
  fields: [
    field('date', 'date', 'Date', { required }),
    field('time', 'time', 'Time'),
    field('shortText', 'topic', 'Topic', { required }),
    field('employee', 'leader', 'Led by'),
    field('text', 'points', 'Points covered', { required }),
    field('text', 'concerns', 'Concerns raised by the crew'),
    field('photo', 'photos', 'Photos'),
    field('crewSignOn', 'attendance', 'Attendance', { required }),
  ],
};

/** Forms name the version that they were filled in on, so raise `version` with any change here. */
export const library: Template[] = [dailyReport, preTaskPlan, safetyReport, rfi, toolboxTalk];
