import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { loadAsync as loadFonts } from 'expo-font';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { LogBox, Platform } from 'react-native';

import { createBackendServices } from '@/services/backendServices';
import { createDeviceServices } from '@/services/deviceServices';
import { createFirebaseClients } from '@/services/firebase/firebaseClients';
import type { Services } from '@/services/services';

import { BROWSER_FONTS } from './browserFonts';
import { createBrowserServices } from './browserServices';
import { DevApp } from './DevApp';
import { DEV_APP_CONFIG } from './devAppConfig';
import { connectEmulators, EMULATOR_OPTIONS } from './emulators';
import { createEmulatorSubscriptionStore } from './fakes/emulatorSubscriptionStore';
import { createFakeBillingService } from './fakes/fakeBillingService';
import { createDevControls } from './panel/devControls';

// Gluestack reads React Native's deprecated SafeAreaView when it is imported.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

const isBrowser = Platform.OS === 'web';

if (isBrowser) void loadFonts(BROWSER_FONTS);

const clients = createFirebaseClients(
  initializeApp(EMULATOR_OPTIONS),
  isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
);
// The emulators run on the computer that serves this bundle.
const bundleUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
connectEmulators(clients, new URL(bundleUrl).hostname);

const controls = createDevControls(isBrowser ? createBrowserServices() : createDeviceServices());
const billing = createFakeBillingService(
  createEmulatorSubscriptionStore(clients, controls.services.clock),
);
const services: Services = {
  ...createBackendServices(clients),
  ...controls.services,
  billing,
  config: DEV_APP_CONFIG,
};

registerRootComponent(() => createElement(DevApp, { services, controls, billing }));
