import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { Files } from '../database/models';
import { problems } from '../services/problem';
import type { PublicProof } from './proofStatus';

export type CopyVerdict = 'same' | 'different' | 'missing';

/** Hashes a visitor's file as it arrives. None of it is kept, in memory or on disk. */
export async function compareCopy(request: Request, response: Response, proof: PublicProof): Promise<CopyVerdict> {
  const { size } = await Files.findByPk(proof.pdfKey as string, { rejectOnEmpty: true });
  const hash = createHash('sha256');
  const storage: StorageEngine = {
    _handleFile: (_request, { stream }, done) =>
      void stream.on('data', (chunk: Buffer) => hash.update(chunk)).on('end', () => done(null, {})),
    _removeFile: (_request, _file, done) => done(null),
  };
  // A file longer than ours cannot be ours, so that is the limit.
  const receive = multer({ storage, limits: { fileSize: size + 1, files: 1, fields: 1 } }).single('copy');
  try {
    await promisify(receive)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') return 'different';
    throw problems.invalid('No pudimos recibir el archivo. Vuelva atrás e inténtelo de nuevo.');
  }
  if (!request.file) return 'missing';
  return hash.digest('hex') === proof.pdfSha256 ? 'same' : 'different';
}
