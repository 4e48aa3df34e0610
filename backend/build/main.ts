import { buildBackend, copySettings } from './buildBackend';

await copySettings(await buildBackend());
