import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    backupCommand: 'src/backupCommand.ts',
    pdfWorker: 'src/services/pdf/worker.ts',
    sheetWorker: 'src/services/sheets/worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@treile/')),
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
await cp('src/services/templates', 'dist/templates', { recursive: true });
