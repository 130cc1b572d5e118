// The preset identifies itself as Expo Go, where libraries bypass their native modules.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

interface ExpoModulesCore {
  requireNativeModule(name: string): unknown;
}

/** Replaces Expo native modules by name. Call it before importing the library that requires them. */
export function mockNativeModules(moduleByName: Record<string, object>): void {
  const modulesCore = jest.requireMock<ExpoModulesCore>('expo-modules-core');
  const { requireNativeModule } = modulesCore;
  modulesCore.requireNativeModule = (name) => moduleByName[name] ?? requireNativeModule(name);
}
