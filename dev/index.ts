import '../global.css';

import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { createExpoServices } from '@/services/device/createExpoServices';

import { DevApp } from './DevApp';
import { DEV_API_URL } from './apiUrl';
import { fakeIdentityProviders } from './standIns/identityProviders';
import { fakePushDelivery } from './standIns/pushes';

const expoServices = createExpoServices({ apiUrl: DEV_API_URL });
const services = {
  ...expoServices,
  identityProviders: fakeIdentityProviders,
  notifications: { ...expoServices.notifications, ...fakePushDelivery },
};

registerRootComponent(() => createElement(DevApp, { apiUrl: DEV_API_URL, services }));
