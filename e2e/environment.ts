import { developmentEnvironment, e2eEnvironment } from '../scripts/environment';

export const shouldReuseDevServer = Boolean(process.env.REUSE_DEV_SERVER);
export const environment = shouldReuseDevServer ? developmentEnvironment : e2eEnvironment;
export const API_URL = `http://127.0.0.1:${environment.API_PORT}`;
export const APP_URL = `http://localhost:${environment.APP_PORT}`;
