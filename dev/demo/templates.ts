import { field } from '@triplicate/domain/templates/fields';
import { formChange } from '../fixtures/forms.ts';
import { firstVersion, liftInspection, nextVersion, publish } from '../fixtures/templates.ts';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';

const LOCKOUT = firstVersion({
  name: 'Lockout and tagout',
  fields: [
    field('date', 'date', 'Date', { required: true }),
    field('shortText', 'circuit', 'Panel and circuit', { required: true }),
    field('time', 'lockedAt', 'Locked out at'),
    field('checkbox', 'tested', 'Tested dead with a meter', { required: true }),
    field('crewSignOn', 'crew', 'Locks applied by'),
  ],
});

const TRUCK_LOG = firstVersion({
  name: 'Truck mileage log',
  category: 'other',
  fields: [field('number', 'odometer', 'Odometer'), field('currency', 'fuel', 'Fuel bought')],
});

const INSPECTED_DAYS_AGO = [14, 9, 4];

export async function seedTemplates({ clock, manager, superintendent, school }: Demo) {
  clock.turnTo(workingDaysAgo(25).morning);
  await publish(manager, LOCKOUT);

  const truckLog = await publish(manager, TRUCK_LOG);
  await manager.post(`/api/templates/${truckLog.id}/archived`, { archived: true });

  const fields = liftInspection.fields.filter(({ key }) => key !== 'defects');
  const first = await publish(manager, firstVersion({ fields }));
  const inspection = await publish(manager, nextVersion(first, liftInspection));

  for (const daysAgo of INSPECTED_DAYS_AGO) {
    const { date, morning } = workingDaysAgo(daysAgo);
    const values = {
      date,
      lift: '19 ft scissor lift, unit 4471',
      hourMeter: String(480 - daysAgo * 3),
      checked: ['Guardrails', 'Tires', 'Hydraulics', 'Emergency stop', 'Alarms'],
      result: 'Safe to use',
    };

    const updatedAt = clock.turnTo(morning);
    await superintendent.send(formChange(school.id, inspection, values, { updatedAt }));
  }
}
