import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createNativePlatform } from './src/platform';
import { createServices } from './src/services';

const services = createServices(
  createNativePlatform({
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);

registerRootComponent(() => createElement(App, { services }));
