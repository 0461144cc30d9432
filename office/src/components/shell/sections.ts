import { canSeeKind, isAdmin, worksInOffice, type Viewer } from '@triplicate/domain/auth/access';
import type { IconType } from 'react-icons';
import {
  IoBusinessOutline,
  IoCartOutline,
  IoCashOutline,
  IoCheckmarkDoneOutline,
  IoCubeOutline,
  IoDocumentTextOutline,
  IoDuplicateOutline,
  IoHelpCircleOutline,
  IoListOutline,
  IoPeopleOutline,
  IoPulseOutline,
  IoReceiptOutline,
  IoSendOutline,
  IoSettingsOutline,
  IoTimeOutline,
} from 'react-icons/io5';

interface Section {
  to: string;
  label: string;
  icon: IconType;
  shownTo?(viewer: Viewer): boolean;
}

const pricesExtraWork = (viewer: Viewer) => canSeeKind(viewer, 'changeOrder');
const buysMaterial = (viewer: Viewer) => canSeeKind(viewer, 'supplier');

export const sectionGroups: { title: string; sections: Section[] }[] = [
  {
    title: 'Field',
    sections: [
      { to: '/', label: 'Activity', icon: IoPulseOutline },
      { to: '/forms', label: 'Forms', icon: IoDocumentTextOutline },
      { to: '/approvals', label: 'Approvals', icon: IoCheckmarkDoneOutline },
      { to: '/rfis', label: 'RFIs', icon: IoHelpCircleOutline },
      { to: '/timecards', label: 'Timecards', icon: IoTimeOutline, shownTo: worksInOffice },
      { to: '/follow-up', label: 'Follow-up', icon: IoSendOutline, shownTo: worksInOffice },
    ],
  },
  {
    title: 'Money',
    sections: [
      { to: '/tickets', label: 'T&M tickets', icon: IoReceiptOutline, shownTo: pricesExtraWork },
      {
        to: '/change-orders',
        label: 'Change orders',
        icon: IoCashOutline,
        shownTo: pricesExtraWork,
      },
      {
        to: '/material-requests',
        label: 'Material requests',
        icon: IoCubeOutline,
        shownTo: buysMaterial,
      },
      {
        to: '/purchase-orders',
        label: 'Purchase orders',
        icon: IoCartOutline,
        shownTo: buysMaterial,
      },
    ],
  },
  {
    title: 'Set-up',
    sections: [
      { to: '/projects', label: 'Projects', icon: IoBusinessOutline },
      { to: '/lists', label: 'Lists', icon: IoListOutline, shownTo: worksInOffice },
      { to: '/templates', label: 'Templates', icon: IoDuplicateOutline, shownTo: worksInOffice },
      { to: '/people', label: 'People', icon: IoPeopleOutline, shownTo: isAdmin },
      { to: '/company', label: 'Company', icon: IoSettingsOutline, shownTo: isAdmin },
    ],
  },
];

const ENDS_IN_AN_ID = /\/[0-9a-f-]{36}$/;

/** Whether the viewer's role and modules allow the section that an address belongs to. */
export function mayVisit(viewer: Viewer, pathname: string): boolean {
  // Who may open one record is for the server to say.
  if (ENDS_IN_AN_ID.test(pathname)) return true;

  const sections = sectionGroups.flatMap((group) => group.sections);
  const section = sections.find(({ to }) => `${pathname}/`.startsWith(`${to}/`));

  return section?.shownTo?.(viewer) ?? true;
}
