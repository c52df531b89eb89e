import { randomUUID } from 'node:crypto';
import { findingIdFor, type Answer } from '@treile/domain';
import fc from 'fast-check';
import { Account } from '../../../test/support/client';
import { makePhoto } from '../../../test/support/photos';
import { actionsOn, findingsIn } from '../../../test/support/records';
import { until } from '../../../test/support/until';
import { startFieldWork } from './support/fieldWork';
import { newAccount } from './support/steps';

const tinyPhoto = async () => new Uint8Array(await makePhoto(0, { width: 48, height: 36 }));

async function auditWithPhotos(count: number) {
  const work = await startFieldWork();
  const id = await work.startAudit();
  const photo = await tinyPhoto();
  const photoKeys = await Promise.all(Array.from({ length: count }, () => work.app.holdFile(photo)));
  await work.answer(id, { itemId: 'item-1', result: 'complies', photoKeys });
  const expectArrivedOnce = async () => {
    await until('an empty queue', () => work.writes().length === 0 && work.unsentFiles().length === 0);
    expect((await work.account.get(`/audits/${id}`)).answers).toMatchObject([{ result: 'complies', photoKeys }]);
    expect(await actionsOn(work.account, { id })).toEqual(['created', 'answered']);
    expect(await work.auditCount()).toBe(1);
  };
  return { work, id, expectArrivedOnce, ...work.phone };
}

test('a kill in the middle of the uploads loses nothing, and sends no finished photo again', async () => {
  const { work, network, expectArrivedOnce } = await auditWithPhotos(4);
  const uploads = () => network.requests.filter((request) => request === 'POST /files').length;
  network.beforeReply = () => uploads() === 3 && work.phone.kill();
  network.setAirplaneMode(false);
  await until('the third upload', () => uploads() === 3);
  network.beforeReply = undefined;
  expect(work.unsentFiles()).toHaveLength(4);
  await work.restart();
  await expectArrivedOnce();
  expect(uploads()).toBe(5);
});

test('waiting photos outlive an emptied cache and a moved document directory', async () => {
  const { work, disk, expectArrivedOnce } = await auditWithPhotos(2);
  disk.emptyCache();
  disk.moveDocuments();
  await work.restart();
  await work.sync();
  await expectArrivedOnce();
});

test('when the server commits but every first answer is lost, nothing is doubled', async () => {
  const { work, network, expectArrivedOnce } = await auditWithPhotos(1);
  network.beforeReply = (request) => {
    if (network.requests.filter((other) => other === request).length === 1) throw new Error('Connection reset');
  };
  for (let attempt = 0; attempt < 4; attempt += 1) await work.sync();
  await expectArrivedOnce();
  expect(network.requests.filter((request) => request === 'POST /audits')).toHaveLength(2);
});

test.each([200, 403])('a Wi-Fi login page that answers %i neither takes nor refuses a write', async (status) => {
  const { work, network, expectArrivedOnce } = await auditWithPhotos(1);
  network.intercept = () => new Response('<html>Acepte los términos</html>', { status });
  await work.sync();
  expect(work.writes().map(({ refusal }) => refusal)).toEqual([undefined, undefined]);
  network.intercept = undefined;
  await work.sync();
  await expectArrivedOnce();
});

test('through a minute of 500s the queue backs off, and then sends by itself', async () => {
  const { work, network, expectArrivedOnce } = await auditWithPhotos(1);
  network.intercept = () =>
    Response.json({ code: 'server_error', message: '' }, { status: 500, headers: { 'x-treile-api': '1' } });
  await work.sync();
  jest.useFakeTimers({ doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });
  await work.sync();
  const pass = async (seconds: number, done = () => false) => {
    for (let tick = 0; tick < seconds * 20 && !done(); tick += 1)
      await jest.advanceTimersByTimeAsync(50).then(() => new Promise(setImmediate));
  };
  network.requests.length = 0;
  await pass(61);
  expect(network.requests.length).toBeGreaterThan(0);
  expect(network.requests.length).toBeLessThan(6);
  expect(work.writes()).toHaveLength(2);
  await pass(5, () => !work.app.useQueue.getState().sending);
  network.intercept = () => void jest.useRealTimers();
  await pass(61, () => !('clock' in setTimeout));
  await expectArrivedOnce();
});

test('50 writes wait through an expired token, unseen by the next user, and go when their owner is back', async () => {
  const work = await startFieldWork();
  for (let count = 0; count < 25; count += 1)
    await work.answer(await work.startAudit(), { itemId: 'item-1', result: 'na' });
  await new Account(work.account.url, work.app.useSession.getState().signIn!).post('/auth/logout');
  await work.sync();
  expect(work.app.useSession.getState()).toMatchObject({ signIn: null, expiredEmail: work.account.user.email });

  await work.signIn(await newAccount());
  await work.sync();
  expect([work.writes(), work.app.useRecords.getState().overlay, await work.auditCount()]).toEqual([[], {}, 0]);

  await work.signIn(work.account);
  await work.sync();
  const { items } = await work.account.get(`/audits?companyId=${work.company.id}`);
  expect(items.map(({ answeredCount }: { answeredCount: number }) => answeredCount)).toEqual(Array(25).fill(1));
});

test('a refused write keeps its content and holds back only what builds on it', async () => {
  const work = await startFieldWork();
  const ids = [await work.startAudit(), await work.startAudit(randomUUID()), await work.startAudit()];
  for (const id of ids) await work.answer(id, { itemId: 'item-1', note: 'Baranda suelta' });
  await work.sync();
  await work.restart();
  expect(await work.auditCount()).toBe(2);
  expect(work.writes()).toMatchObject([
    { kind: 'audit.start', refusal: { code: 'not_found' } },
    { kind: 'audit.answer', frozen: false },
  ]);
  expect(work.app.localRecord('audits', ids[1]!)?.answers).toMatchObject([{ note: 'Baranda suelta' }]);
});

test('a write that the server keeps failing can be set aside, so that the rest go, and sent later', async () => {
  const { work, id, network } = await auditWithPhotos(1);
  await work.startAudit();
  network.intercept = (request) => (request.includes(id) ? new Response('', { status: 502 }) : undefined);
  await work.sync();
  await work.app.setAside(work.writes()[0]!);
  await work.sync();
  expect([await work.auditCount(), work.writes().length]).toEqual([2, 1]);
  network.intercept = undefined;
  await work.app.resend(work.writes()[0]!);
  expect(await work.account.get(`/audits/${id}`)).toMatchObject({ answeredCount: 1 });
});

test('with the storage full a change is refused at once and not shown, and what was stored still goes', async () => {
  const { work, id, storage, disk, expectArrivedOnce } = await auditWithPhotos(1);
  storage.fill();
  disk.full = true;
  await expect(work.answer(id, { itemId: 'item-2', result: 'na' })).rejects.toThrow('el equipo no tiene espacio');
  await expect(work.app.holdFile(await tinyPhoto())).rejects.toThrow('el equipo no tiene espacio');
  expect(work.app.localRecord('audits', id)).toMatchObject({ answeredCount: 1 });
  await work.sync();
  await expectArrivedOnce();
});

test("a day's work of 10 audits and 300 photos takes a fraction of AsyncStorage, and syncs in 20 writes", async () => {
  const work = await startFieldWork(60);
  const photo = await tinyPhoto();
  const ids = [];
  for (let audit = 0; audit < 10; audit += 1) {
    const id = await work.startAudit();
    ids.push(id);
    for (let item = 1; item <= 60; item += 1) {
      const photoKeys = item % 2 ? [await work.app.holdFile(photo)] : [];
      await work.answer(id, {
        itemId: `item-${item}`,
        result: 'complies',
        note: 'Revisado con el supervisor. '.repeat(8),
        photoKeys,
      });
    }
  }
  expect([...work.phone.storage.entries.values()].join('').length).toBeLessThan(500_000);
  await work.restart();
  expect([work.writes().length, work.unsentFiles().length]).toEqual([20, 300]);
  await work.sync();
  const audits = await Promise.all(ids.map((id) => work.account.get<{ answers: Answer[] }>(`/audits/${id}`)));
  const answers = audits.flatMap((audit) => audit.answers);
  expect([answers.length, new Set(answers.flatMap(({ photoKeys }) => photoKeys)).size, work.unsentFiles()]).toEqual([
    600,
    300,
    [],
  ]);
});

test('after any mix of writes, drops and restarts, the server holds exactly what the user did', async () => {
  const steps = fc.array(
    fc.record({
      act: fc.constantFrom(
        'start',
        'complies',
        'fails',
        'fails',
        'note',
        'note',
        'photo',
        'unphoto',
        'offline',
        'online',
        'send',
        'lose',
        'restart',
      ),
      audit: fc.nat(2),
      item: fc.integer({ min: 1, max: 2 }),
    }),
    { minLength: 40, maxLength: 40 },
  );
  const photo = await tinyPhoto();
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const work = await startFieldWork();
      const { network } = work.phone;
      const done = [{ id: await work.startAudit(), answers: {} as Record<string, Partial<Answer>> }];
      for (const [index, { act, audit, item }] of script.entries()) {
        const { id, answers } = done[audit % done.length]!;
        const itemId = `item-${item}`;
        const knownPhotoKeys = answers[itemId]?.photoKeys ?? [];
        const change = (edit: Partial<Answer>) => {
          answers[itemId] = { ...answers[itemId], ...edit };
          return work.answer(id, { itemId, ...edit, ...(edit.photoKeys && { knownPhotoKeys }) });
        };
        const finding = {
          id: findingIdFor(id, itemId),
          severity: 'low',
          ownerId: work.account.user.id,
          dueDate: '2030-01-01',
        } as const;
        await {
          start: async () => done.push({ id: await work.startAudit(), answers: {} }),
          complies: () => change({ result: 'complies', finding: null }),
          fails: () => change({ result: 'fails', finding }),
          note: () => change({ note: `Nota ${index}` }),
          photo: async () => change({ photoKeys: [...knownPhotoKeys, await work.app.holdFile(photo)] }),
          unphoto: () => change({ photoKeys: knownPhotoKeys.slice(1) }),
          offline: () => network.setAirplaneMode(true),
          online: () => void work.sync(),
          send: () => work.sync(),
          lose: () =>
            (network.beforeReply = (request) =>
              request.startsWith('GET') || ((network.beforeReply = undefined), Promise.reject(new Error('Lost')))),
          restart: () => work.restart(),
        }[act]();
      }
      network.beforeReply = undefined;
      await work.sync();

      expect([work.writes(), work.unsentFiles(), await work.auditCount()]).toEqual([[], [], done.length]);
      for (const { id, answers } of done) {
        const expected = Object.keys(answers)
          .sort()
          .map((itemId) => ({ itemId, ...answers[itemId] }));
        expect((await work.account.get(`/audits/${id}`)).answers).toMatchObject(expected);
        expect(work.app.localRecord('audits', id)?.answers).toMatchObject(expected);
      }
      const failing = done.flatMap(({ answers }) => Object.values(answers)).filter(({ result }) => result === 'fails');
      expect(await findingsIn(work.account, { companyId: work.company.id })).toHaveLength(failing.length);
    }),
    { seed: 44, numRuns: 6, endOnFailure: true },
  );
});
