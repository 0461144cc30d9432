import type { Viewer } from '@triplicate/domain/auth/access';
import type { IconType } from 'react-icons';
import { IoBusinessOutline, IoDocumentTextOutline, IoPulseOutline } from 'react-icons/io5';

interface Section {
  to: string;
  label: string;
  icon: IconType;
  shownTo?(viewer: Viewer): boolean;
}

export const sectionGroups: { title: string; sections: Section[] }[] = [
  {
    title: 'Field',
    sections: [
      { to: '/', label: 'Activity', icon: IoPulseOutline },
      { to: '/projects', label: 'Projects', icon: IoBusinessOutline },
      { to: '/forms', label: 'Forms', icon: IoDocumentTextOutline },
    ],
  },
];
