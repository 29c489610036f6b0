import { build } from 'esbuild';
import apiPackage from '../apps/api/package.json' with { type: 'json' };

await build({
  entryPoints: {
    main: 'apps/api/src/main.ts',
    'recognizer-worker': 'apps/api/src/adapters/recognizer/recognizer-worker.ts',
    'render-process': 'apps/api/src/adapters/video/render-process.ts',
    'set-role': 'apps/api/src/set-role.ts',
  },
  outdir: 'apps/api/dist',
  bundle: true,
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(apiPackage.dependencies).filter((name) => !name.startsWith('@plotling/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
