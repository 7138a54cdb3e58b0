import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/** Unmounts the app on the event that `exitApp` sends, which removes its Firestore listeners. */
export function ExitBoundary({ children }: PropsWithChildren): ReactNode {
  const [hasExited, setHasExited] = useState(false);

  useEffect(() => {
    const handleExit = (): void => setHasExited(true);
    window.addEventListener('standIn:exit', handleExit);
    return () => window.removeEventListener('standIn:exit', handleExit);
  }, []);

  return hasExited ? null : children;
}
