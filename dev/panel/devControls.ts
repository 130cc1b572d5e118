import { blockFetchWhileOffline } from '@/dev/blockFetchWhileOffline';
import { createEmitter } from '@/dev/fakes/createEmitter';
import { createFakeAppStateService } from '@/dev/fakes/fakeAppStateService';
import { createFakeNetworkService } from '@/dev/fakes/fakeNetworkService';
import type { DeviceServices } from '@/services/services';

export interface DevControls {
  /** The device's services, with the panel's overrides applied. */
  services: DeviceServices;
  /** The clock runs on from `instant`. Null restores the real time. */
  setNow(instant: Date | null): void;
  setNetworkCut(isCut: boolean): void;
  /** Makes the app reread the clock, the subscription and the server. */
  simulateForeground(): void;
}

export function createDevControls(deviceServices: DeviceServices): DevControls {
  const { runWhenIdle } = deviceServices.appState;
  const appState = { ...createFakeAppStateService(), runWhenIdle };
  const network = createFakeNetworkService();
  const clockChanges = createEmitter();
  let clockOffsetMs = 0;
  let isNetworkCut = false;

  deviceServices.appState.subscribe(appState.setStatus);
  deviceServices.network.subscribe((isOnline) => network.setOnline(isOnline && !isNetworkCut));
  deviceServices.clock.subscribe(clockChanges.emit);
  blockFetchWhileOffline(network);

  const clock = {
    getNow: () => new Date(deviceServices.clock.getNow().getTime() + clockOffsetMs),
    getTimeZone: deviceServices.clock.getTimeZone,
    subscribe: clockChanges.subscribe,
  };

  return {
    services: { ...deviceServices, appState, clock, network },
    setNow(instant) {
      clockOffsetMs = instant ? instant.getTime() - deviceServices.clock.getNow().getTime() : 0;
      clockChanges.emit();
    },
    setNetworkCut(isCut) {
      isNetworkCut = isCut;
      network.setOnline(!isCut);
    },
    simulateForeground: () => appState.setStatus('active'),
  };
}
