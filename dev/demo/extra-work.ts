import type { Demo } from './company.ts';

export interface ExtraWork {
  site: 'clinic' | 'school';
  daysAgo: number;
  description: string;
  hours: [regular: string, overtime: string];
  used: Partial<Record<keyof Demo['materials'], string>>;
  unlisted?: [name: string, quantity: string];
  photographed?: boolean;
  /** Otherwise it is signed and submitted. */
  state?: 'open' | 'unsigned';
}

export const EXTRA_WORK: ExtraWork[] = [
  {
    site: 'clinic',
    daysAgo: 24,
    description: 'Rerouted the level 2 feeders around a new supply duct at grid D4.',
    hours: ['8', '0'],
    used: { conduit: '180', coupling: '22', lift: '1' },
  },
  {
    site: 'clinic',
    daysAgo: 23,
    description: 'Pulled and terminated the rerouted feeders.',
    hours: ['6', '0'],
    used: { wire: '900' },
  },
  {
    site: 'school',
    daysAgo: 19,
    description: 'Repaired conduit cut by the concrete sawing crew in lab 104.',
    hours: ['4', '2'],
    used: { conduit: '60', wire: '400', drill: '1' },
  },
  {
    site: 'clinic',
    daysAgo: 14,
    description: 'Added two 30 A circuits for the imaging room, as shown in ASI 14.',
    hours: ['8', '1.5'],
    used: { conduit: '140', wire: '1200', breaker: '2', lift: '1' },
    photographed: true,
  },
  {
    site: 'school',
    daysAgo: 13,
    description: 'Set temporary power for the drying fans after the roof leak.',
    hours: ['3', '0'],
    used: { cable: '250' },
    state: 'unsigned',
  },
  {
    site: 'clinic',
    daysAgo: 11,
    description: 'Added eight receptacles and four troffers in the imaging control room.',
    hours: ['7', '0'],
    used: { cable: '320', box: '8', receptacle: '8', light: '4' },
  },
  {
    site: 'clinic',
    daysAgo: 7,
    description: 'Moved the headwall boxes in exam rooms 201 to 208 to suit the new casework.',
    hours: ['8', '2'],
    used: { box: '16', cable: '160' },
    unlisted: ['Fire-rated putty pads', '16'],
    photographed: true,
  },
  {
    site: 'school',
    daysAgo: 5,
    description: 'Added six troffers in the prep room.',
    hours: ['4', '0'],
    used: { light: '6', cable: '120' },
  },
  {
    site: 'clinic',
    daysAgo: 3,
    description: 'Cored the slab for the relocated nurse station.',
    hours: ['5', '0'],
    used: { conduit: '40', drill: '1' },
    state: 'unsigned',
  },
  {
    site: 'clinic',
    daysAgo: 1,
    description: 'Lowering the corridor cable tray to clear the sprinkler main.',
    hours: ['4', '0'],
    used: { lift: '1' },
    state: 'open',
  },
];
