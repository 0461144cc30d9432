import { randomUUID } from 'node:crypto';
import { decisionChange } from '../../dev/fixtures/approvals.ts';
import { changeOrderAt } from '../../dev/fixtures/change-orders.ts';
import { newChange } from '../../dev/fixtures/client.ts';
import { uniqueEmail } from '../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../dev/fixtures/forms.ts';
import { priceListCsv, uploadOf } from '../../dev/fixtures/imports.ts';
import { newEmployee, newMaterial, newTrade } from '../../dev/fixtures/lists.ts';
import { signaturePicture } from '../../dev/fixtures/pictures.ts';
import { newOrder, receiptChange, requestChange } from '../../dev/fixtures/purchasing.ts';
import { companySettings, newInvitation, newProject } from '../../dev/fixtures/setup.ts';
import { signedInPersonChange } from '../../dev/fixtures/signing.ts';
import { nextVersion } from '../../dev/fixtures/templates.ts';
import { ticketChange, ticketContent } from '../../dev/fixtures/tickets.ts';
import { timecardChange, WORK_DAY, working } from '../../dev/fixtures/timecards.ts';
import { issueCode } from '../src/auth/codes.ts';

const ink = await signaturePicture('Ana Petrova');
const reason = 'A mistake';

const pushOf = (change) => ({ deviceId: randomUUID(), sentAt: new Date(), changes: [change] });

function pictureForm() {
  const form = new FormData();
  form.set('file', new File([ink], 'picture'));
  return form;
}

/**
 * A good body for each row of the access table that takes one, so that only access can refuse it.
 * Each is given the address being called, and a client that can upload the caller's files.
 */
export function accessBodies({ services }, firm) {
  const { make, project, admin, manager, foreman, template, employee, supplier } = firm;
  const projectId = project.id;

  async function signIn() {
    const email = uniqueEmail();
    return { email, code: await issueCode(services, email) };
  }

  async function draftAt(address) {
    const { content, order } = await changeOrderAt(manager, address.split('/')[3]).read();
    return { ...content, version: order.version, recipient: project.clientEmail };
  }

  return {
    'POST /auth/code': () => ({ email: uniqueEmail() }),
    'POST /auth/verify': signIn,
    'POST /auth/cookie': signIn,
    'POST /signing/{link}/sign': () => ({ name: 'Ana Petrova', ink: ink.toString('base64') }),
    'POST /signing/{link}/decline': () => ({ name: 'Ana Petrova', reason }),

    'POST /sync/push#form': () => pushOf(dailyReportChange(projectId)),
    'POST /sync/push#approval': async () =>
      pushOf(decisionChange({ id: await make.approval(), projectId }, { decision: 'approved' })),
    'POST /sync/push#signature': async (_address, uploader) => {
      const form = { kind: 'form', recordId: await make.rfi(), projectId };
      return pushOf(await signedInPersonChange(uploader, form));
    },
    'POST /sync/push#timecard': () =>
      pushOf(timecardChange({ projectId, crew: [working(employee)] })),
    'POST /sync/push#ticket': () =>
      pushOf(ticketChange(projectId, ticketContent(), { intent: 'save' })),
    'POST /sync/push#materialRequest': () => pushOf(requestChange(projectId)),
    'POST /sync/push#receipt': async () =>
      pushOf(receiptChange({ id: await make.order(), projectId }, ['1'])),
    'POST /sync/push#purchaseOrder': () => {
      const content = newOrder(projectId, supplier.id);
      return pushOf(newChange({ kind: 'purchaseOrder', projectId, content }));
    },
    'POST /media': pictureForm,

    'PUT /api/company': () => companySettings({ logoKey: firm.logo }),
    'POST /api/people': () => newInvitation({ projectIds: [projectId] }),
    'PUT /api/people/{person}': () => newInvitation({ role: 'office' }),
    'PUT /api/people/{person}/active': () => ({ active: false }),
    'POST /api/projects': () => newProject(),
    'PUT /api/projects/{project}': () => project,
    'PUT /api/projects/{project}/team': () => ({ teamIds: [foreman.id, manager.id] }),
    'PUT /api/projects/{project}/status': () => ({ status: 'active' }),

    'POST /api/lists/employees': () => newEmployee(randomUUID(), { projectId }),
    'PUT /api/lists/employees/{employee}': () => employee,
    'PUT /api/lists/employees/{employee}/active': () => ({ active: true }),
    'POST /api/lists/trades': () => newTrade(randomUUID(), { projectId }),
    'PUT /api/lists/trades/{trade}': () => firm.trade,
    'POST /api/lists/materials': () => newMaterial(randomUUID(), { projectId }),
    'PUT /api/lists/materials/{material}': () => firm.material,
    'POST /api/imports/materials/preview': () => uploadOf(priceListCsv(1), { projectId }),
    'POST /api/imports/materials': () => uploadOf(priceListCsv(1), { projectId }),
    'POST /api/templates': () => nextVersion(template, {}),
    'POST /api/templates/{template}/archived': () => ({ archived: false }),

    'POST /api/forms/{form}/void': () => ({ reason }),
    'PUT /api/rfis/{rfi}/answer': () => ({ text: 'Yes', answeredBy: 'The architect' }),
    'PUT /api/approvals/defaults': () => ({ projectId, templateId: template.id, approverIds: [] }),
    'POST /api/approvals/{approval}/decision': () => ({ decision: 'approved' }),
    'POST /api/approvals/{approval}/reassign': () => ({ approverId: admin.id }),
    'POST /api/signatures/form/{formToSign}/links': () => ({ recipient: uniqueEmail() }),
    'POST /api/signatures/ticket/{ticket}/links': () => ({ recipient: uniqueEmail() }),

    'POST /api/timecards/approve': async () => ({
      cards: [{ id: await make.timecard(), round: 1 }],
    }),
    'POST /api/timecards/{timecard}/reject': () => ({ round: 1, reason }),
    'POST /api/timecards/{timecard}/void': () => ({ round: 1, reason }),
    'POST /api/payroll/exports': async () => {
      await make.approvedTimecard();
      return { projectId, from: WORK_DAY, to: WORK_DAY };
    },

    'POST /api/tickets/{ticket}/void': () => ({ reason }),
    'PUT /api/change-orders/default-markups/{project}': () => ({ markups: [] }),
    'POST /api/change-orders': async () => ({ projectId, ticketIds: [await make.ticket()] }),
    'PUT /api/change-orders/{changeOrder}': draftAt,
    'POST /api/change-orders/{changeOrder}/send': draftAt,
    'POST /api/change-orders/{changeOrder}/void': () => ({ reason }),

    'POST /api/suppliers': () => supplier,
    'POST /api/material-requests/{request}/cancel': () => ({ reason }),
    'POST /api/purchase-orders': () => newOrder(projectId, supplier.id),
    'POST /api/purchase-orders/{order}/void': () => ({ reason }),
    'POST /api/purchase-orders/receipts/{receipt}/void': () => ({ reason }),
  };
}
