export const signatureMail = {};
