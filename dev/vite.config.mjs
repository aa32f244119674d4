// Runs the app in a browser. Its one mapping is react-native to react-native-web.
import { fileURLToPath } from 'node:url';

import { defineConfig, transformWithOxc } from 'vite';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship .web.js files.
const EXTENSIONS = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];

/** React Native code keeps JSX in .js files. */
const jsxInJsPlugin = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform(code, id) {
        const hasJsx = id.endsWith('.js') && /(?<!node_modules.*)$|toast-message/.test(id);
        return hasJsx ? transformWithOxc(code, id, { lang: 'jsx' }) : null;
    },
};

export default defineConfig(({ mode }) => ({
    root: resolvePath('.'),
    publicDir: resolvePath('../src/assets/tiles'),
    plugins: [jsxInJsPlugin],
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
        include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
        exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
        rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
    },
    // op-sqlite's worker requires this module only under Metro.
    worker: { format: 'es', rolldownOptions: { external: [/opsqlite-web-wasm-asset/] } },
    build: {
        // React Navigation warns about a screen component whose minified name is in lower case.
        minify: mode === 'production',
        rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')] },
    },
}));
