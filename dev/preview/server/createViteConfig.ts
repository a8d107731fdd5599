import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Connect, InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

/** Libraries ship `.web.js` files beside Flow sources that do not parse. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_SOURCE_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Reanimated and Gesture Handler need the closures that this plugin records. */
function createWorkletsPlugin(idFilter: {
  include: RegExp;
  exclude?: RegExp;
}): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: idFilter,
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_DIRECTORY,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

interface ViteOptions {
  port: number;
  /** Receives every request before Vite does. */
  middleware: Connect.NextHandleFunction;
  shouldOpenBrowser: boolean;
  shouldReloadOnEdit: boolean;
}

export function createViteConfig(options: ViteOptions): InlineConfig {
  const jsx = { runtime: 'automatic' } as const;
  return {
    configFile: false,
    root: path.join(__dirname, '../browser'),
    // Instances that shared a cache would replace each other's bundles.
    cacheDir: path.join(
      PROJECT_DIRECTORY,
      `node_modules/.vite/port-${options.port}`,
    ),
    define: { __DEV__: 'true', global: 'globalThis' },
    oxc: { jsx },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    // Vite scans the imports of index.html and pre-bundles all of them at
    // startup. The JSX transform adds its import after that scan.
    optimizeDeps: {
      include: ['react/jsx-dev-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { jsx },
        plugins: [
          createWorkletsPlugin({ include: /node_modules\/.*\.(js|tsx?)$/ }),
        ],
      },
    },
    plugins: [
      createWorkletsPlugin({ include: /\.tsx?$/, exclude: /node_modules/ }),
      {
        name: 'preview-app',
        configureServer(server) {
          server.middlewares.use(options.middleware);
        },
      },
    ],
    server: {
      host: '127.0.0.1',
      port: options.port,
      strictPort: true,
      cors: false,
      open: options.shouldOpenBrowser,
      hmr: options.shouldReloadOnEdit,
    },
  };
}
