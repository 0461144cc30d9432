import { randomUUID } from 'node:crypto';
import { formSchema } from '@triplicate/domain/forms/form';
import { fillIn } from '@triplicate/domain/forms/submission';
import { dailyReport } from '@triplicate/domain/templates/library';
import { newPhone, tap } from './app';

const NOON = '2027-01-07T12:00:00.000Z';

/** Dana's phone, on a project with Omar and Maria. Sam is in the company but not on the project. */
export function phoneOnTeam(projectDetails = {}) {
  const phone = newPhone();
  const { server } = phone;
  const dana = server.viewer.user;

  const [omar, maria, sam] = ['Omar Haddad', 'Maria Kowalski', 'Sam Whitaker'].map((name) => {
    const person = {
      id: randomUUID(),
      name,
      email: 'someone@example.test',
      role: 'office',
      active: true,
    };
    server.publish('person', person);
    return person;
  });
  const project = server.addProject({ teamIds: [dana.id, omar.id, maria.id], ...projectDetails });

  /** A daily report that the server has had once. */
  function publishForm(author, details = {}) {
    const form = formSchema.parse({
      ...fillIn(dailyReport, { date: '2027-01-07', work: 'Pulled feeders' }, 'submit'),
      id: randomUUID(),
      projectId: project.id,
      templateId: dailyReport.id,
      templateVersion: dailyReport.version,
      number: 7,
      round: 1,
      flags: [],
      createdBy: author.id,
      authorName: author.name,
      createdAt: NOON,
      submittedAt: NOON,
      ...details,
    });
    server.publish('form', form);
    return form;
  }

  function publishApproval(form, approver, details = {}) {
    server.publish('approval', {
      id: randomUUID(),
      projectId: project.id,
      formId: form.id,
      round: form.round,
      approverId: approver.id,
      approverName: approver.name,
      decision: 'pending',
      reason: null,
      requestedAt: NOON,
      decidedAt: null,
      ...details,
    });
  }

  async function openProject() {
    await phone.openSignedIn();
    await tap(/Harbor View Clinic/);
  }

  return { ...phone, project, dana, omar, maria, sam, publishForm, publishApproval, openProject };
}
