import { dailyReportChange } from '../fixtures/forms.ts';
import { uploadPhoto } from '../fixtures/pictures.ts';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';

const WORK = [
  'Roughed in exam rooms 201 to 208. Set boxes and ran home runs to panel 2A.',
  'Hung cable tray in the level 2 corridor, grid C to F.',
  'Pulled feeders from the main switchboard to panels 2A and 2B.',
];

export async function seedForms({ foreman, clinic }: Demo) {
  for (const [index, work] of WORK.entries()) {
    const { date, endOfShift } = workingDaysAgo(WORK.length - index);
    const photos = [await uploadPhoto(foreman, index), await uploadPhoto(foreman, index + 4)];

    await foreman.send(
      dailyReportChange(
        clinic.id,
        { date, work, weather: 'Cloudy', photos },
        { updatedAt: endOfShift },
      ),
    );
  }
}
