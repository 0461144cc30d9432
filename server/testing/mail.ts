/** Sends all queued mail, and gives what this address has got with such a subject. */
export async function deliveredTo(server, address: string, subject = /./) {
  await server.deliverMail();
  return server.inbox.sentTo(address).filter((email) => subject.test(email.subject));
}
