import './global.css';

import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { readBuildSettings } from '@/services/device/buildSettings';
import { createExpoServices } from '@/services/device/createExpoServices';

const settings = readBuildSettings();
const services = createExpoServices(settings);

registerRootComponent(() => createElement(App, { apiUrl: settings.apiUrl, services }));
