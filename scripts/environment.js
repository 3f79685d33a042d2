const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const E2E_REDIS_DATABASE_INDEX = 2;

/** The defaults match those in server/dev/settings.py. */
const developmentEnvironment = {
  DATABASE_URL: process.env.DATABASE_URL ?? 'postgres:///plainstake',
  REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  API_PORT: process.env.API_PORT ?? '8000',
  APP_PORT: process.env.APP_PORT ?? '8081',
};

function replaceUrlPath(url, getPath) {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = getPath(parsedUrl.pathname);
  return parsedUrl.href;
}

/** The same PostgreSQL and Redis servers, with databases and ports that development does not use. */
const e2eEnvironment = {
  DATABASE_URL: replaceUrlPath(developmentEnvironment.DATABASE_URL, (databasePath) => `${databasePath}_e2e`),
  REDIS_URL: replaceUrlPath(developmentEnvironment.REDIS_URL, () => `/${E2E_REDIS_DATABASE_INDEX}`),
  API_PORT: process.env.E2E_API_PORT ?? '8100',
  APP_PORT: process.env.E2E_APP_PORT ?? '8181',
};

module.exports = { ROOT_DIRECTORY, developmentEnvironment, e2eEnvironment };
