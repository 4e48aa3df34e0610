import path from 'node:path';
import type { Connect, InlineConfig } from 'vite';
import { LOOPBACK, type EmulatorPorts } from './emulators/demoProject';
import { createMediaServer } from './media/mediaServer';

/** Serves the browser app, with the shared media folder beside it. */
export function webConfig(
  folder: string,
  ports: EmulatorPorts,
  host = LOOPBACK,
): InlineConfig {
  const address = { host, port: ports.web, strictPort: true };
  function serveMedia({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use(createMediaServer(path.join(folder, 'media')));
  }
  return {
    configFile: path.join(import.meta.dirname, 'vite.config.ts'),
    server: address,
    preview: address,
    plugins: [
      {
        name: 'media',
        configureServer: serveMedia,
        configurePreviewServer: serveMedia,
      },
    ],
  };
}
