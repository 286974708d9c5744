import multipart from '@fastify/multipart';
import {
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  pastedTableSchema,
  type PastedTable,
} from '@trayecto/domain/career/import';
import type { FastifyRequest } from 'fastify';
import type { App } from '../../platform/area';
import type { Context } from '../../platform/context';
import { ApiError, invalid, RateLimitError } from '../../platform/errors';
import { enforceLimit } from '../../platform/limits';
import { ReaderBusy, type FileReader } from '../formats/fileReader';
import { IMPORTS } from '../limits';
import { TooLarge, Unreadable } from '../reading/grid';
import { importRecords } from './importRecords';

const BUSY_RETRY_SECONDS = 10;
const noFile = (): ApiError =>
  invalid('file', 'Elige un archivo o pega la tabla.');
const tooHeavy = (): ApiError =>
  new ApiError(413, 'TOO_LARGE', 'El archivo ocupa más de 5 MB.');

/** The file is held in memory for this request only. */
async function bytesOf(
  request: FastifyRequest,
  pasted?: PastedTable | null
): Promise<Buffer> {
  if (pasted) return Buffer.from(pasted.text);
  if (!request.isMultipart()) throw noFile();
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    )
      throw tooHeavy();
    // Anything else is an upload that was cut short or is not multipart at all.
  }
  throw noFile();
}

function refuse(error: unknown): never {
  if (error instanceof ReaderBusy) throw new RateLimitError(BUSY_RETRY_SECONDS);
  if (error instanceof TooLarge)
    throw new ApiError(413, 'TOO_LARGE', error.message);
  if (error instanceof Unreadable)
    throw new ApiError(422, 'UNREADABLE', error.message);
  throw error;
}

export async function importRoutes(
  app: App,
  ctx: Context,
  files: FileReader
): Promise<void> {
  await app.register(multipart, {
    limits: {
      fileSize: MAX_IMPORT_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  });
  app.post(
    '/service-records/import',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        description:
          'Un archivo en el campo multipart `file`, o una tabla pegada como JSON.',
        querystring: importQuerySchema,
        body: pastedTableSchema.nullish(),
        response: { 200: importResultSchema },
      },
    },
    async request => {
      const { teacher, query, body } = request;
      await enforceLimit(ctx, IMPORTS, teacher.uid);
      const tables = await files
        .read(await bytesOf(request, body))
        .catch(refuse);
      if (tables.every(table => table.records.length === 0))
        refuse(
          new Unreadable('La tabla tiene encabezados, pero ninguna fila.')
        );
      return importRecords(ctx.db, teacher.uid, tables, query);
    }
  );
}
