import { createBrowserRouter } from 'react-router';
import { Shell } from '@/components/shell/Shell';
import { formPages } from '@/pages/forms/pages';
import { ActivityPage } from '@/pages/history/ActivityPage';
import { BrokenPage, NotFoundPage } from '@/pages/ProblemPages';
import { projectPages } from '@/pages/projects/pages';

export const router = createBrowserRouter([
  {
    Component: Shell,
    ErrorBoundary: BrokenPage,
    children: [
      { index: true, Component: ActivityPage },
      ...projectPages,
      ...formPages,
      { path: '*', Component: NotFoundPage },
    ],
  },
]);
