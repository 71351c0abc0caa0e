import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MEGABYTE } from '../src/limits.js';
import { expectProblem } from './support/assertions.js';
import { createJpeg } from './support/factories.js';
import { startServerWithClient, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();
const key = randomUUID();

describe('photos', () => {
  it('returns an uploaded photo of 2 MB unchanged', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const photo = createJpeg(2 * MEGABYTE);
    await client.putPhoto(key, photo).expect(204);
    const response = await client.getPhoto(key).expect('Content-Type', 'image/jpeg');
    expect(photo.equals(response.body as Buffer)).toBe(true);
  });

  it('replaces a photo that is uploaded again', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await client.putPhoto(key, createJpeg(10));
    await client.putPhoto(key, createJpeg(20));
    expect((await client.getPhoto(key)).body).toEqual(createJpeg(20));
  });

  it('responds with 404 for a photo that is not uploaded', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    expectProblem(await client.getPhoto(key), 404, 'not_found');
  });

  it('rejects a photo over 2 MB', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.putPhoto(key, createJpeg(2 * MEGABYTE + 1));
    expectProblem(response, 413, 'payload_too_large');
  });

  it.each([
    ['PNG data', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['an empty body', Buffer.alloc(0)],
  ])('rejects %s sent as image/jpeg', async (_name, data) => {
    const { client } = await startServerWithClient(databaseUrl);
    expectProblem(await client.putPhoto(key, data), 415, 'unsupported_media_type');
  });

  it('rejects another content type', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.putPhoto(key, createJpeg()).type('image/png');
    expectProblem(response, 415, 'unsupported_media_type');
  });

  it.each(['photo.jpg', '%E0%A4%A'])('rejects the key %s', async (invalidKey) => {
    const { client } = await startServerWithClient(databaseUrl);
    expectProblem(await client.getPhoto(invalidKey), 400, 'invalid_request');
  });
});
