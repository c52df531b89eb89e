import { promisify } from 'node:util';
import type { Response } from 'express';

/** Returned by a read to send a stored file instead of JSON. */
export class FileReply {
  constructor(
    private readonly path: string,
    private readonly mime: string,
    private readonly name: string,
  ) {}

  /** Always a sandboxed download, so that an uploaded page can never run as ours. */
  send(response: Response): Promise<void> {
    response.attachment(this.name.replace(/[/\\]/g, '-')).type(this.mime).vary('Authorization');
    const headers = {
      'Cache-Control': 'private, max-age=2592000, immutable',
      'Content-Security-Policy': "sandbox; default-src 'none'",
    };
    return promisify((done: (error?: Error) => void) =>
      response.sendFile(this.path, { headers, dotfiles: 'allow' }, done),
    )();
  }
}
