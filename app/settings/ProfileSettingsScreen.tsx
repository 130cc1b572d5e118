import type { ReactElement } from 'react';

import { useRouteParams } from '@/hooks/navigation/useRouteParams';

import { CareerTrackEditor } from './CareerTrackEditor';
import { CountryEditor } from './CountryEditor';
import { WorkingDayEditor } from './WorkingDayEditor';

export function ProfileSettingsScreen(): ReactElement {
  const { section } = useRouteParams<'ProfileSettings'>();

  if (section === 'country') return <CountryEditor />;
  if (section === 'workingDay') return <WorkingDayEditor />;
  return <CareerTrackEditor initialStep={section} />;
}
