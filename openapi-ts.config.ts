import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  // A running Metro loses the files of a directory that is deleted and created again.
  output: { path: 'src/services/api/generated', clean: false },
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@tanstack/react-query', includeInEntry: true },
  ],
});
