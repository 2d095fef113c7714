import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // A running Metro cannot resolve a directory that was deleted and created again.
  output: { path: 'src/api/generated', clean: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    // `client: false` makes each call name its client, so none can bypass the bearer interceptor.
    { name: '@hey-api/sdk', client: false, auth: false },
  ],
});
