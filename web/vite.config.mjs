import { defineConfig, transformWithOxc } from 'vite';

// Libraries ship their browser builds as .web.js files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const JSX_MODULE_TYPES = { '.js': 'jsx' };

const jsxInJavaScriptPlugin = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform(code, id) {
    if (id.endsWith('.js') && !id.includes('node_modules')) {
      return transformWithOxc(code, id, { lang: 'jsx' });
    }
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [jsxInJavaScriptPlugin],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The JSX plugin adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: JSX_MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: JSX_MODULE_TYPES },
  },
}));
