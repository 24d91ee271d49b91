import { build } from 'esbuild';
import manifest from './package.json';

// The contract workspace is TypeScript source and is bundled; npm packages load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@plotside/')),
  logLevel: 'info',
});
