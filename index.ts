import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createBackendServices } from '@/services/backendServices';
import { readAppConfig, readFirebaseOptions } from '@/services/config/environmentConfig';
import { createDeviceServices } from '@/services/deviceServices';
import { createFirebaseClients } from '@/services/firebase/firebaseClients';
import type { Services } from '@/services/services';

const clients = createFirebaseClients(
  initializeApp(readFirebaseOptions()),
  getReactNativePersistence(AsyncStorage),
);

const services: Services = {
  ...createBackendServices(clients),
  ...createDeviceServices(),
  config: readAppConfig(),
};

registerRootComponent(() => createElement(App, { services }));
