import type { ReactElement } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/services/services';

import { DevPanel, type DevPanelProps } from './panel/DevPanel';

export function DevApp({
  services,
  ...panelProps
}: { services: Services } & DevPanelProps): ReactElement {
  return (
    <App services={services}>
      <DevPanel {...panelProps} />
    </App>
  );
}
