import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the first render. For the part of a long screen that starts out of view. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
