import { readdir } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { register } from '../../../test/support/client';
import { pdfText } from '../../../test/support/pdf';
import { createSignedAudit, signAudit, SIGNER_RUT, waitForSeal } from '../../../test/support/records';
import { TimelineEntries } from '../src/database/models';
import { CHAIN_START, entryHash } from '../src/services/timeline/chain';
import { runWork } from '../src/services/timeline/work';
import { useServer } from './useServer';

const server = useServer();
const ALTERED = 'El historial fue alterado';

async function visit(path: string, request?: RequestInit) {
  const response = await fetch(server.url + path, request);
  return { status: response.status, headers: response.headers, html: await response.text() };
}

/** A sealed audit of a new organization, whose timeline already held `earlierEntries`. */
async function sealedDocument(earlierEntries = 0) {
  const admin = await register(server.url);
  const { orgId, id } = admin.user;
  await runWork({ services: server.services, orgId }, null, async (work) => {
    for (let count = 0; count < earlierEntries; count++) work.log('user', id, 'updated');
  });
  const audit = await waitForSeal(admin, await createSignedAudit(admin, { subject: 'Operador Pedro Soto' }));
  return { admin, orgId, audit, path: `/verify/${audit.proof.code}`, pdf: await admin.download(audit.pdfKey) };
}

/** What only the database's owner can do. */
function behindTheTrigger(statements: string[]) {
  const trigger = (state: string) => `ALTER TABLE timeline_entries ${state} TRIGGER append_only`;
  return server.database.query([trigger('DISABLE'), ...statements, trigger('ENABLE')].join(';'));
}

let sealed: Awaited<ReturnType<typeof sealedDocument>>;
beforeAll(async () => void (sealed = await sealedDocument()));

describe('the verification page', () => {
  it('vouches for a sealed PDF, with the timeline head that is printed in it', async () => {
    const { status, html } = await visit(sealed.path);
    const [, head = 'none'] =
      /Historial, hasta la entrada N\.º \d+ ([0-9a-f]{64})/.exec(await pdfText(sealed.pdf)) ?? [];
    expect(status).toBe(200);
    for (const phrase of ['Documento emitido con Treile', 'AUD-0001', '1, la más reciente', head])
      expect(html).toContain(phrase);
    expect(html).not.toContain(ALTERED);
  });

  it('shows no personal data', async () => {
    const { html } = await visit(sealed.path);
    const names = Object.values(sealed.audit.content.parties).map(({ name }) => name);
    for (const personal of [...names, 'Pedro Soto', SIGNER_RUT, sealed.admin.user.email, '127.0.0.1'])
      expect(html).not.toContain(personal);
  });

  it('finds a code however it is typed', async () => {
    const { code } = sealed.audit.proof;
    expect((await visit('/verify')).html).toContain('name="code"');
    for (const typed of [code.toLowerCase(), code.replaceAll('-', ''), ` ${code.replaceAll('-', ' – ')} `]) {
      for (const path of ['/verify?code=', '/verify/'])
        expect((await visit(path + encodeURIComponent(typed))).html).toContain('AUD-0001');
    }
  });

  it('asks again for a wrong code, keeping what was typed as text', async () => {
    expect(await visit('/verify/AAAA-AAAA-AAAA-AAAA')).toMatchObject({
      status: 404,
      html: expect.stringContaining('Ningún documento'),
    });
    expect(await visit('/verify?code="><b>AB')).toMatchObject({
      status: 400,
      html: expect.stringContaining('value="&quot;&gt;&lt;b&gt;AB"'),
    });
  });

  it('mentions a newer version once it is signed, without giving its code away', async () => {
    const { admin, audit, path } = await sealedDocument();
    const draft = await admin.post(`/audits/${audit.id}/versions`, {});
    expect((await visit(path)).html).toContain('1, la más reciente');
    const { proof } = await waitForSeal(admin, await signAudit(admin, draft));
    const { html } = await visit(path);
    expect(html).toContain('La versión 2');
    expect(html).not.toContain(proof.code);
  });

  it('answers errors as pages, under a policy that works over plain http', async () => {
    for (const [path, expected] of [
      ['/verify/a/b', 404],
      ['/verify/%E0', 400],
    ] as const) {
      const { status, headers, html } = await visit(path);
      expect(status).toBe(expected);
      expect(html).toContain('No pudimos abrir la página');
      expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*upgrade-insecure)/);
    }
  });

  it('turns away an address that has used up its visits', async () => {
    await visit('/verify');
    await server.database.query("UPDATE rate_limits SET points = 100000 WHERE key LIKE 'pages:%'");
    const refused = await visit(sealed.path);
    await server.database.query('DELETE FROM rate_limits');
    expect(refused).toMatchObject({ status: 429, html: expect.stringContaining('Demasiados intentos') });
  });
});

describe('checking a copy', () => {
  async function check(bytes?: Uint8Array) {
    const body = new FormData();
    body.set('copy', new Blob(bytes ? [new Uint8Array(bytes)] : []), bytes ? 'informe.pdf' : '');
    return (await visit(sealed.path, { method: 'POST', body })).html;
  }

  it('recognizes the original, and keeps nothing', async () => {
    const before = await readdir(server.filesDir, { recursive: true });
    expect(await check(sealed.pdf)).toContain('Su copia es idéntica');
    expect(await readdir(server.filesDir, { recursive: true })).toEqual(before);
  });

  it('tells a changed, cut or longer file from it', async () => {
    const { pdf } = sealed;
    for (const copy of [
      Buffer.from(pdf).fill(0, 1, 2),
      pdf.subarray(0, -1),
      Buffer.concat([pdf, Buffer.alloc(1)]),
      Buffer.concat([pdf, pdf]),
    ]) {
      expect(await check(copy)).toContain('Su copia no coincide');
    }
  });

  it('asks for the file when none was chosen', async () => {
    expect(await check()).toContain('Elija el archivo PDF');
  });
});

describe('the printed timeline head', () => {
  it('shows a history that was rewritten long ago and rehashed', async () => {
    const { orgId, path } = await sealedDocument(300);
    expect((await visit(path)).html).not.toContain(ALTERED);
    let { hash } = CHAIN_START;
    const entries = await TimelineEntries.findAll({ where: { orgId }, order: ['seq'] });
    entries[0]?.set({ action: 'archived' });
    await behindTheTrigger(
      entries.map((entry) => {
        hash = entryHash(entry, hash);
        return `UPDATE timeline_entries SET action = '${entry.action}', hash = '${hash}' WHERE id = '${entry.id}'`;
      }),
    );
    expect((await visit(path)).html).toContain(ALTERED);
  });

  it.each([
    ['changed', "UPDATE timeline_entries SET actor_name = 'Otra persona'"],
    ['removed', 'DELETE FROM timeline_entries'],
  ])('shows an entry that was %s', async (_, statement) => {
    const { audit, path } = await sealedDocument(250);
    await behindTheTrigger([`${statement} WHERE entity_id = '${audit.id}' AND action = 'answered'`]);
    expect((await visit(path)).html).toContain(ALTERED);
  });
});
