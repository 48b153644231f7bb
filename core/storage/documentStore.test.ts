import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '../../test/stand-ins/memoryStorage';
import { DocumentStore } from './documentStore';

const FORMAT = {
  schema: z.object({ names: z.array(z.string()) }),
  migrations: [({ name }) => ({ names: [name] })],
};

test('an older version is migrated', async () => {
  const storage = createMemoryStorage(new Map([['key', '{"version":1,"data":{"name":"Flat"}}']]));
  expect(await new DocumentStore(storage, vi.fn()).load('key', FORMAT)).toEqual({
    names: ['Flat'],
  });
});

test('a newer version is set aside and reported before the key is reused', async () => {
  const text = '{"version":3,"data":{"names":[]}}';
  const items = new Map([['key', text]]);
  const onNotice = vi.fn();
  const documents = new DocumentStore(createMemoryStorage(items), onNotice);
  expect(await documents.load('key', FORMAT)).toBeUndefined();
  documents.save('key', FORMAT, { names: ['New'] });
  await documents.close();
  expect([...items.values()]).toContain(text);
  expect(onNotice).toHaveBeenCalledWith({ type: 'unreadable', key: 'key' });
});

test('a key that cannot be read at all is never overwritten', async () => {
  const items = new Map([['key', 'original']]);
  const storage = {
    ...createMemoryStorage(items),
    getItem: () => Promise.reject(new Error('I/O error')),
  };
  const documents = new DocumentStore(storage, vi.fn());
  await documents.load('key', FORMAT);
  documents.save('key', FORMAT, { names: [] });
  await documents.close();
  expect(items.get('key')).toBe('original');
});
