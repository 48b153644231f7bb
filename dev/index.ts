import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { createDevServices } from './app/devServices';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
