import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express, { type Express } from 'express';
import request from 'supertest';
import { beforeAll, expect, test } from 'vitest';
import { exportedWebApp } from '../src/http/webApp';

const association = { applinks: { details: [] } };
let app: Express;

beforeAll(async () => {
  const exportDirectory = await mkdtemp(join(tmpdir(), 'treile-export-'));
  await mkdir(join(exportDirectory, '.well-known'));
  await writeFile(join(exportDirectory, '.well-known/apple-app-site-association'), JSON.stringify(association));
  await writeFile(join(exportDirectory, 'index.html'), '<!doctype html>');
  app = express().use(exportedWebApp(exportDirectory));
  return () => rm(exportDirectory, { recursive: true });
});

test("Apple's association file is served as JSON", async () => {
  const response = await request(app).get('/.well-known/apple-app-site-association');
  expect(response).toMatchObject({ status: 200, type: 'application/json', body: association });
});

test('a missing file under /.well-known is a 404, not the web app', async () => {
  expect((await request(app).get('/.well-known/missing')).status).toBe(404);
});
