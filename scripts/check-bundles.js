// Fails if the source map of a bundle from `npm run export` lists a file from dev/.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./environment');

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const sources = fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);

  if (!sources.includes('/src/App.tsx')) throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} source files, none from dev/.`);
}
