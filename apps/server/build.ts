import { build } from 'esbuild';
import packageJson from './package.json';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The contract is TypeScript source, so it is bundled. Other packages load from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@rsvp/contract'),
  logLevel: 'info',
});
