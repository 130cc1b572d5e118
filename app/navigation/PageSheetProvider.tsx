import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { PageSheetContext } from '@/context/PageSheetContext';

interface PageSheetProviderProps {
  modalRouteNames: string[];
  children: ReactNode;
}

/** On iOS the native stack presents a modal route, and every route above one, as a page sheet. */
export function PageSheetProvider({
  modalRouteNames,
  children,
}: PageSheetProviderProps): ReactElement {
  const { key } = useRoute();
  const isAtOrAboveModal = useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex((route) => route.key === key);
    return routes.slice(0, routeIndex + 1).some(({ name }) => modalRouteNames.includes(name));
  });

  return (
    <PageSheetContext value={Platform.OS === 'ios' && isAtOrAboveModal}>
      {children}
    </PageSheetContext>
  );
}
