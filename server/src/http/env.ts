import type { HttpBindings } from '@hono/node-server';
import type { Viewer } from '@triplicate/domain/auth/access';
import type { Session } from '../auth/sessions.ts';
import type { Services } from '../services.ts';

/** What any route has. */
export interface PublicEnv {
  Bindings: HttpBindings;
  Variables: { services: Services };
}

/** Behind `signedIn`. */
export interface SignedInEnv extends PublicEnv {
  Variables: PublicEnv['Variables'] & { session: Session };
}

/** Behind `signedIn` and `inCompany`, as all of `/api` is. */
export interface MemberEnv extends SignedInEnv {
  Variables: SignedInEnv['Variables'] & { viewer: Viewer };
}
