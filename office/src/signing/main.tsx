import '../styles.css';
import { StrictMode, Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { Skeleton } from '@/components/Loaded';
import { openLink } from './link';
import { SigningPage } from './SigningPage';

const root = document.getElementById('root');
if (!root) throw new Error('The page has no root element');

createRoot(root).render(
  <StrictMode>
    <div className="h-2 bg-gradient" />
    {/* Under 16 pixels, an iPhone zooms in on a field when it is tapped. */}
    <main className="mx-auto flex max-w-3xl flex-col gap-5 px-4 py-6 text-base">
      <Suspense fallback={<Skeleton />}>
        <SigningPage opening={openLink()} />
      </Suspense>
    </main>
  </StrictMode>,
);
