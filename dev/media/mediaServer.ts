import express, { type ErrorRequestHandler } from 'express';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod/v3';
import { randomId } from '@porchlight/domain/ids';
import { limits } from '@porchlight/domain/limits';
import { mediaRefSchema } from '@porchlight/domain/media';
import { extensionOf, isFileName } from '../../mobile/src/media/fileNames';
import { sourceOf } from '../../mobile/src/media/formats/bytes';
import { detectFormat } from '../../mobile/src/media/formats/detect';
import { readMovieFacts } from '../../mobile/src/media/formats/movieFacts';
import {
  checkLength,
  checkStorable,
  wrongFormat,
} from '../../mobile/src/media/mediaLimits';
import { Problem } from '../../mobile/src/utils/errors';
import { MEDIA_PATH, REFUSED } from './mediaProtocol';

const claimSchema = z.object({
  kind: mediaRefSchema.shape.type,
  durationSec: z.coerce.number().nonnegative().default(0),
});

async function checkUpload(
  name: string,
  bytes: Uint8Array,
  { kind, durationSec }: z.infer<typeof claimSchema>,
) {
  checkStorable({ name, bytes: bytes.length, durationSec }, kind);
  const file = sourceOf(bytes);
  if ((await detectFormat(file)) !== extensionOf(name).replace('m4a', 'mp4')) {
    throw wrongFormat(kind);
  }
  if (kind === 'video') {
    const facts = await readMovieFacts(file).catch(() => {
      throw wrongFormat(kind);
    });
    checkLength(kind, facts.durationSec);
  }
}

const tellRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof Problem) {
    response.status(REFUSED).type('text').send(error.message);
  } else {
    next(error);
  }
};

/** Serves a folder of media. It asks for no sign-in, so it is for development alone. */
export function createMediaServer(folder: string) {
  const media = express.Router();

  media.param('name', (_request, response, next, name: string) =>
    isFileName(name) ? next() : response.sendStatus(404),
  );

  media
    .route('/:name')
    .put(
      express.raw({ type: () => true, limit: limits.videoBytes }),
      async ({ params, query, body = new Uint8Array() }, response) => {
        const claim = claimSchema.safeParse(query);
        if (!claim.success) {
          response.sendStatus(400);
          return;
        }
        await checkUpload(params.name, body, claim.data);
        // Renamed into place, so that nobody is served half a file.
        const partial = path.join(folder, `.${randomId()}`);
        await mkdir(folder, { recursive: true });
        await writeFile(partial, body);
        await rename(partial, path.join(folder, params.name));
        response.sendStatus(201);
      },
    )
    .delete(async ({ params }, response) => {
      await rm(path.join(folder, params.name), { force: true });
      response.sendStatus(204);
    });

  media.use(express.static(folder, { index: false, maxAge: '1h' }));
  media.use((_request, response) => response.sendStatus(404));
  media.use(tellRefusal);

  return express().use(MEDIA_PATH, media);
}
