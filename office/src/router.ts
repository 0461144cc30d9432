import { createBrowserRouter } from 'react-router';
import { Shell } from '@/components/shell/Shell';
import { approvalPages } from '@/pages/approvals/pages';
import { companyPages } from '@/pages/company/pages';
import { formPages } from '@/pages/forms/pages';
import { ActivityPage } from '@/pages/history/ActivityPage';
import { listPages } from '@/pages/lists/pages';
import { mailPages } from '@/pages/mail/pages';
import { BrokenPage, NotFoundPage } from '@/pages/ProblemPages';
import { projectPages } from '@/pages/projects/pages';
import { purchasingPages } from '@/pages/purchasing/pages';
import { templatePages } from '@/pages/templates/pages';
import { ticketPages } from '@/pages/tickets/pages';
import { timecardPages } from '@/pages/timecards/pages';

export const router = createBrowserRouter([
  {
    Component: Shell,
    ErrorBoundary: BrokenPage,
    children: [
      { index: true, Component: ActivityPage },
      ...projectPages,
      ...formPages,
      ...approvalPages,
      ...timecardPages,
      ...ticketPages,
      ...purchasingPages,
      ...templatePages,
      ...listPages,
      ...companyPages,
      ...mailPages,
      { path: '*', Component: NotFoundPage },
    ],
  },
]);
