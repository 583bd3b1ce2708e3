import { useIsFocused } from '@react-navigation/native';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import type * as Phone from './use-page';

const APP_NAME = document.title;

export const usePageTitle: typeof Phone.usePageTitle = (title, heading) => {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront || !title) return;
    document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;

    const element = heading.current as HTMLElement | null;
    const focusIsOnScreen = element?.closest('main')?.contains(document.activeElement);
    if (!focusIsOnScreen) element?.focus({ preventScroll: true });
  }, [inFront, title, heading]);
};

export const useCloseOnLeaving: typeof Phone.useCloseOnLeaving = (visible, close) => {
  const pathname = usePathname();
  const seen = useRef(pathname);
  useEffect(() => {
    if (visible && pathname !== seen.current) close();
    seen.current = pathname;
  });
};

export const useUnloadWarning: typeof Phone.useUnloadWarning = (dirty) => {
  useEffect(() => {
    if (!dirty) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [dirty]);
};

export const undoBrowserBack: typeof Phone.undoBrowserBack = () => history.forward();
