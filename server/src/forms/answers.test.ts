import { field } from '@triplicate/domain/templates/fields';
import { dailyReport, toolboxTalk } from '@triplicate/domain/templates/library';
import { describe, expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange, formChange, newRows } from '../../../dev/fixtures/forms.ts';
import { newEmployee, newMaterial } from '../../../dev/fixtures/lists.ts';
import { withSignatures } from '../../../dev/fixtures/signed-forms.ts';
import { storeTemplate } from '../../../dev/fixtures/stored-forms.ts';
import { testServer } from '../../testing/server.ts';

const MINUTE = 60_000;
const REPORT = { date: '2027-01-07', temperature: '7,5', work: 'Pulled feeders ', tomorrow: '' };

const server = await testServer();

describe('a signed form', () => {
  async function signedReport(signing) {
    const staffed = await staffedCompany(server);
    const answers = await withSignatures(staffed.foreman, dailyReport, REPORT, signing);
    return { ...staffed, answers, change: formChange(staffed.project.id, dailyReport, answers) };
  }

  const signaturesSeenBy = async (user, { recordId }) =>
    (await user.get(`/api/forms/${recordId}`)).signatures;

  it('reaches the office with its signer and who collected it', async () => {
    const { foreman, manager, change } = await signedReport();

    await foreman.send(change);

    expect(await signaturesSeenBy(manager, change)).toMatchObject([
      { signerName: 'Dana Reyes', collectorName: 'Dana Reyes' },
    ]);
  });

  it('lets the office open the signature’s picture', async () => {
    const { foreman, manager, change, answers } = await signedReport();

    await foreman.send(change);

    expect((await manager.request('GET', `/media/${answers.signature.id}`)).status).toBe(200);
  });

  it('is refused when its answers are not those that were signed', async () => {
    const { foreman, project, answers } = await signedReport();

    const results = await foreman.push([
      formChange(project.id, dailyReport, { ...answers, work: 'Something else' }),
    ]);

    expect(results).toMatchObject([
      { status: 422, message: expect.stringContaining('after Dana Reyes signed') },
    ]);
  });

  it.each([
    [9, false],
    [11, true],
    [-11, true],
  ])('from a clock %i minutes off is flagged: %s', async (minutes, clockFlagged) => {
    const { foreman, manager, change } = await signedReport();

    await foreman.push([change], new Date(Date.now() + minutes * MINUTE));

    expect(await signaturesSeenBy(manager, change)).toMatchObject([{ clockFlagged }]);
  });

  it('is not flagged for syncing three days late', async () => {
    const signedAt = new Date(Date.now() - 3 * 24 * 60 * MINUTE).toISOString();
    const { foreman, manager, change } = await signedReport({ signedAt });

    await foreman.send(change);

    expect(await signaturesSeenBy(manager, change)).toMatchObject([{ clockFlagged: false }]);
  });
});

describe('a pick', () => {
  const REFUSED = [{ status: 422, message: expect.stringContaining('not on the project’s list') }];
  const crewRow = ({ id, name }) => ({ crew: newRows({ employee: { id, name } }) });

  it('of an employee who has left since is accepted', async () => {
    const { company, foreman, project } = await staffedCompany(server);
    const employee = newEmployee('Alex Kim', { active: false, projectId: project.id });
    await company.addLists({ employees: [employee] });

    expect(await foreman.push([dailyReportChange(project.id, crewRow(employee))])).toMatchObject([
      { status: 200 },
    ]);
  });

  it('of another company’s employee is refused', async () => {
    const { foreman, project } = await staffedCompany(server);
    const stranger = newEmployee('Alex Kim');
    await (await staffedCompany(server)).company.addLists({ employees: [stranger] });

    expect(await foreman.push([dailyReportChange(project.id, crewRow(stranger))])).toMatchObject(
      REFUSED,
    );
  });

  it('of another project’s material is refused', async () => {
    const { company, foreman, project } = await staffedCompany(server);
    const material = newMaterial('Busway', { projectId: (await company.addProject()).id });
    await company.addLists({ materials: [material] });
    const template = await storeTemplate(company, [field('material', 'material', 'Material')]);

    expect(await foreman.push([formChange(project.id, template, { material })])).toMatchObject(
      REFUSED,
    );
  });

  it('of an unknown employee on a sign-on is refused', async () => {
    const { foreman, project } = await staffedCompany(server);
    const talk = { date: '2027-01-07', topic: 'Ladders', points: 'Three points of contact' };
    const answers = await withSignatures(foreman, toolboxTalk, talk, {
      crew: [newEmployee('Nobody')],
    });

    expect(await foreman.push([formChange(project.id, toolboxTalk, answers)])).toMatchObject(
      REFUSED,
    );
  });
});
