import type { Topic } from '@triplicate/server/mail/topics';

export const topicLabels: Record<string, string> = {
  signInCode: 'Sign-in code',
  invitation: 'Invite',
  approvalRequested: 'Request for approval',
  formCompleted: 'Completed form',
  formRejected: 'Rejected form',
  formVoided: 'Voided form',
  rfiAnswered: 'Answer to an RFI',
  timecardRejected: 'Rejected timecard',
  timecardVoided: 'Voided timecard',
  ticketVoided: 'Voided T&M ticket',
  changeOrderAnswered: 'Client’s answer',
  materialRequested: 'New material request',
  requestCancelled: 'Cancelled material request',
  orderIssued: 'Purchase order',
  orderVoided: 'Voided purchase order',
  voidOrderDelivered: 'Delivery on a void PO',
  signingLink: 'Signing link',
  signedCopy: 'Signed copy',
} satisfies Record<Topic, string>;
