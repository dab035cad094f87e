import { defineConfig, mergeConfig } from 'vite';
import createProductionConfig from '../../web/vite.config.mjs';

const API_URL = `http://${process.env.DEV_HOST ?? '127.0.0.1'}:8000`;

export default defineConfig((environment) =>
  mergeConfig(createProductionConfig(environment), {
    root: import.meta.dirname,
    clearScreen: false,
    build: { outDir: '../../build/dev-web' },
    server: {
      port: 5173,
      strictPort: true,
      proxy: { '^/(?!app(/|$))[a-z]': { target: API_URL, ws: true } },
    },
  })
);
