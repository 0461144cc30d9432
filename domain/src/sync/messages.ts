export const UNREACHABLE = "Can't reach the server, try again";
