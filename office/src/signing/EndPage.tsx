import { toneClasses, type Tone } from '@triplicate/domain/look/tokens';
import { LINK_DAYS } from '@triplicate/domain/signatures/request';
import { clsx } from 'clsx';
import type { IconType } from 'react-icons';
import {
  IoBanOutline,
  IoCheckmarkDoneOutline,
  IoCloudOfflineOutline,
  IoHelpCircleOutline,
  IoSendOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { Button } from '@/components/Button';

interface Wording {
  icon: IconType;
  tone: Tone;
  title: string;
  message(company: string): string;
}

const ENDINGS = {
  justSigned: {
    icon: IoCheckmarkDoneOutline,
    tone: 'green',
    title: 'Signed. Thank you.',
    message: (company) =>
      `${company} has your signature. The signed PDF is on its way to your inbox.`,
  },
  justDeclined: {
    icon: IoSendOutline,
    tone: 'violet',
    title: 'You declined',
    message: (company) => `${company} has your answer and your reason. You can close this page.`,
  },
  signed: {
    icon: IoCheckmarkDoneOutline,
    tone: 'green',
    title: 'This has already been signed',
    message: (company) =>
      `The signed PDF was emailed to you. If it hasn’t arrived, ask ${company} for a copy.`,
  },
  declined: {
    icon: IoBanOutline,
    tone: 'grey',
    title: 'This has already been declined',
    message: (company) => `If you have changed your mind, ask ${company} to send it again.`,
  },
  expired: {
    icon: IoTimeOutline,
    tone: 'orange',
    title: 'This link has expired',
    message: (company) =>
      `A signing link is good for ${LINK_DAYS} days. Ask ${company} to send a new one.`,
  },
  withdrawn: {
    icon: IoBanOutline,
    tone: 'grey',
    title: 'This link was withdrawn',
    message: (company) =>
      `${company} has replaced it, or no longer needs your signature. Look for a newer email.`,
  },
  unknown: {
    icon: IoHelpCircleOutline,
    tone: 'grey',
    title: 'This link isn’t complete',
    message: () => 'Open it again from your email, or copy the whole address into your browser.',
  },
  unreachable: {
    icon: IoCloudOfflineOutline,
    tone: 'grey',
    title: 'This couldn’t be loaded',
    message: () => 'Check your connection and try again.',
  },
} satisfies Record<string, Wording>;

export type Ending = keyof typeof ENDINGS;

/** The form that had the focus is gone, so this is how a screen reader learns of the result. */
const takeFocus = (heading: HTMLElement | null) => heading?.focus();

export function EndPage({ ending, companyName }: { ending: Ending; companyName: string }) {
  const { icon: Icon, tone, title, message }: Wording = ENDINGS[ending];
  const { background, text } = toneClasses[tone];

  return (
    <div className="mx-auto flex max-w-md flex-col items-center gap-3 py-24 text-center">
      <title>{title}</title>
      <span className={clsx('mb-3 grid size-24 place-items-center rounded-full', background, text)}>
        <Icon aria-hidden size={44} />
      </span>
      <h1 ref={takeFocus} tabIndex={-1} className="font-dm text-2xl font-bold outline-none">
        {title}
      </h1>
      <p className="text-secondary">{message(companyName)}</p>
      {ending === 'unreachable' && (
        <Button className="mt-3 min-h-control" onClick={() => location.reload()}>
          Try again
        </Button>
      )}
    </div>
  );
}
