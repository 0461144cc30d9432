import { useEffect, useRef } from 'react';
import { useLocation } from 'react-router';

/** Moves the focus to a new page's content, as loading it would, so that Tab goes on from there. */
export function useFocusOnArrival() {
  const content = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const shownPath = useRef(pathname);

  useEffect(() => {
    if (shownPath.current === pathname) return;
    shownPath.current = pathname;

    if (!content.current?.contains(document.activeElement)) {
      content.current?.focus({ preventScroll: true });
    }
  }, [pathname]);

  return content;
}
