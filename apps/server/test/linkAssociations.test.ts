import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { beforeAll, expect, test } from 'vitest';
import { exportedWebApp } from '../src/http/webApp';

const association = { applinks: { details: [] } };
let baseUrl: string;

beforeAll(async () => {
  const exportDirectory = await mkdtemp(join(tmpdir(), 'treile-export-'));
  await mkdir(join(exportDirectory, '.well-known'));
  await writeFile(join(exportDirectory, '.well-known/apple-app-site-association'), JSON.stringify(association));
  await writeFile(join(exportDirectory, 'index.html'), '<!doctype html>');
  const server = express().use(exportedWebApp(exportDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return async () => {
    server.close();
    await rm(exportDirectory, { recursive: true });
  };
});

test("Apple's association file is served as JSON", async () => {
  const response = await fetch(`${baseUrl}/.well-known/apple-app-site-association`);
  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toEqual(association);
});

test('a missing file under /.well-known is a 404, not the web app', async () => {
  expect((await fetch(`${baseUrl}/.well-known/missing`)).status).toBe(404);
});
