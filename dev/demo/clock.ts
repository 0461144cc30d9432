import type { Services } from '@triplicate/server/services';
import type { Member } from '../fixtures/company.ts';
import { uploadPhoto } from '../fixtures/pictures.ts';

const MINUTES_BETWEEN_STEPS = 4;

/** Takes over the server's clock until `release`, so that past weeks are entered on their own days. */
export function borrowClock(services: Services) {
  const realNow = services.now;
  const stepsAt = new Map<string, number>();
  let behindMs = 0;

  const now = () => new Date(realNow().getTime() - behindMs);
  services.now = now;

  return {
    /** Steps that name one instant follow each other by minutes. The clock never runs ahead. */
    turnTo(instant: string) {
      const earlierSteps = stepsAt.get(instant) ?? 0;
      stepsAt.set(instant, earlierSteps + 1);

      const wanted = Date.parse(instant) + earlierSteps * MINUTES_BETWEEN_STEPS * 60_000;
      behindMs = Math.max(0, realNow().getTime() - wanted);
      return now().toISOString();
    },

    /** The member with a phone that keeps this time, so that no signature is flagged. */
    lendTo(member: Member): Member {
      return { ...member, send: (change) => member.send(change, now()) };
    },

    async takePhoto(author: Member, variant: number) {
      return { ...(await uploadPhoto(author, variant)), takenAt: now().toISOString() };
    },

    release() {
      behindMs = 0;
      services.now = realNow;
    },
  };
}

export type Clock = ReturnType<typeof borrowClock>;
