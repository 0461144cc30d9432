import { dailyReport, rfi } from '@triplicate/domain/templates/library';
import { approve, editChange, reject, rfiChange, sendForm } from '../fixtures/approvals.ts';
import type { Member } from '../fixtures/company.ts';
import { dailyReportChange } from '../fixtures/forms.ts';
import { linkClient, openLinkOf } from '../fixtures/signing.ts';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';

const ARCHITECT = 'lena@ortiz-studio.test';
const WORKING_DAYS_TO_ANSWER = 5;

const QUESTIONS = [
  {
    daysAgo: 14,
    subject: 'Fume hood circuits in lab 104',
    drawing: 'E-211',
    question:
      'The hood schedule calls for 208 V, but the panel schedule shows 120 V. Which is right?',
    answer: 'Use 208 V. Take circuits 14 and 16 in panel L1. A revised E-211 will follow.',
  },
  {
    daysAgo: 8,
    subject: 'Panel L2 clashes with a supply duct',
    drawing: 'E-302, M-204',
    question:
      'The duct crosses the working space above panel L2. May the panel move to the north wall?',
  },
  {
    daysAgo: 2,
    subject: 'Floor boxes under the lab benches',
    drawing: 'A-410',
    question:
      'The benches moved in the last revision and the floor boxes did not. Should they follow?',
  },
];

async function seedRfis({ clock, school, foreman, manager }: Demo) {
  for (const { daysAgo, answer, ...asked } of QUESTIONS) {
    const neededBy = workingDaysAgo(daysAgo - WORKING_DAYS_TO_ANSWER).date;
    const updatedAt = clock.turnTo(workingDaysAgo(daysAgo).morning);
    const change = rfiChange(school.id, { ...asked, neededBy }, { updatedAt });

    const form = await sendForm(foreman, change, { copyEmails: [ARCHITECT] });
    clock.turnTo(workingDaysAgo(daysAgo).endOfShift);
    await approve(form, manager);
    if (answer) {
      clock.turnTo(workingDaysAgo(daysAgo - 3).morning);
      await manager.put(`/api/rfis/${form.id}/answer`, {
        text: answer,
        answeredBy: 'Lena Ortiz, architect',
      });
    }
  }
}

async function seedReports({ server, clock, school, foreman, manager, superintendent }: Demo) {
  /** Leaves the clock at the next morning, when the office reads it. */
  async function report(author: Member, daysAgo: number, work: string, routing = {}) {
    const { date, endOfShift } = workingDaysAgo(daysAgo);
    const updatedAt = clock.turnTo(endOfShift);
    const answers = {
      date,
      work,
      weather: 'Rain',
      photos: [await clock.takePhoto(author, daysAgo)],
    };
    const form = await sendForm(
      author,
      dailyReportChange(school.id, answers, { updatedAt }),
      routing,
    );

    clock.turnTo(workingDaysAgo(daysAgo - 1).morning);
    return form;
  }

  const toSign = { requestClientSignature: true };
  const signed = await report(
    foreman,
    9,
    'Finished the underslab conduit. It passed inspection.',
    toSign,
  );
  await approve(signed, manager);
  clock.turnTo(workingDaysAgo(8).endOfShift);
  await linkClient(server, await openLinkOf(server, signed.id)).sign('Curtis Bell');

  const twice = await report(superintendent, 9, 'Underslab conduit inspected.');
  await manager.post(`/api/forms/${twice.id}/void`, {
    reason: 'Dana had already reported this day.',
  });

  const unsigned = await report(
    foreman,
    5,
    'Set the sleeves in the east wall before the pour.',
    toSign,
  );
  await approve(unsigned, manager);

  const rejected = await report(
    foreman,
    3,
    'Roughed in labs 101 and 102. Lost time waiting for the lift.',
  );
  await reject(
    rejected,
    manager,
    'Enter the lift delay under Delays, with the hours lost. We need it for the claim.',
  );

  const alsoForeman = { approverIds: [foreman.id] };
  const rewritten = await report(superintendent, 2, 'Hung lights.', alsoForeman);
  await reject(rewritten, manager, 'Say which rooms.');
  clock.turnTo(workingDaysAgo(1).morning);
  await superintendent.send(
    editChange(rewritten, 'submit', { work: 'Hung 24 lights in labs 101 and 102.' }),
  );

  await report(
    superintendent,
    1,
    'Pulled branch circuits to the prep room and tested them.',
    alsoForeman,
  );
}

export async function seedApprovals(demo: Demo) {
  const { school, manager } = demo;

  for (const { id: templateId } of [dailyReport, rfi]) {
    await manager.put('/api/approvals/defaults', {
      projectId: school.id,
      templateId,
      approverIds: [manager.id],
    });
  }
  await seedRfis(demo);
  await seedReports(demo);
}
