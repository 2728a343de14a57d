import { defineConfig } from 'orval';

export default defineConfig({
  lagepunkt: {
    input: 'server/openapi.json',
    output: {
      target: 'mobile/src/shared/api/generated/api.ts',
      client: 'axios-functions',
      mode: 'tags',
      clean: true,
      override: { mutator: { path: 'mobile/src/shared/api/http.ts', name: 'sendRequest' } },
    },
  },
});
