import * as v from 'valibot';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { flushPromises } from '../../test/flushPromises';
import { clearRecords, deleteRecord, openCollection, putRecord } from './collection';

async function openNumbers(storage = createMemoryStorage()) {
  const onFailure = jest.fn();
  const numbers = await openCollection({ storage, prefix: 'n/', schema: v.number(), onFailure });
  return { numbers, storage, onFailure };
}

test('only a changed record is written', async () => {
  const { numbers, storage } = await openNumbers(createMemoryStorage({ 'n/a': '1' }));
  const multiSet = jest.spyOn(storage, 'multiSet');

  putRecord(numbers, 'b', 2);
  await flushPromises();

  expect(multiSet.mock.calls).toEqual([[[['n/b', '2']]]]);
});

test('a record that is deleted while it is being written does not stay stored', async () => {
  const { numbers, storage } = await openNumbers();

  putRecord(numbers, 'a', 1);
  await Promise.resolve();
  deleteRecord(numbers, 'a');
  await flushPromises();

  expect(storage.listKeys('')).toEqual([]);
});

test('clearing removes only the keys with the collection’s prefix', async () => {
  const { numbers, storage } = await openNumbers(createMemoryStorage({ 'n/a': '1', 'm/a': '2' }));

  clearRecords(numbers);
  await flushPromises();

  expect(storage.listKeys('')).toEqual(['m/a']);
});

test.each([
  ['invalid JSON', '{"a'],
  ['a value that fails the schema', '"one"'],
])('%s is moved to a backup key', async (_description, json) => {
  const { numbers, storage } = await openNumbers(createMemoryStorage({ 'n/a': json, 'n/b': '2' }));

  expect([...numbers.getState()]).toEqual([['b', 2]]);
  expect(Object.fromEntries(storage.entries)).toEqual({ 'corrupt/n/a': json, 'n/b': '2' });
});

test('a corrupt record stays under its key when its backup cannot be written', async () => {
  const storage = createMemoryStorage({ 'n/a': '{' });
  storage.writeMode = 'full';

  await openNumbers(storage);

  expect(Object.fromEntries(storage.entries)).toEqual({ 'n/a': '{' });
});

test('after a failed read, changes stay in memory', async () => {
  const storage = createMemoryStorage({ 'n/a': '1' });
  storage.unreadablePrefix = 'n/';
  const { numbers } = await openNumbers(storage);

  putRecord(numbers, 'a', 2);
  await flushPromises();

  expect(numbers.getState().get('a')).toBe(2);
  expect(storage.entries.get('n/a')).toBe('1');
});

test('the next write includes the changes of a failed one', async () => {
  const { numbers, storage } = await openNumbers();
  storage.writeMode = 'full';
  putRecord(numbers, 'a', 1);
  await flushPromises();

  storage.writeMode = 'working';
  putRecord(numbers, 'b', 2);
  await flushPromises();

  expect(storage.listKeys('')).toEqual(['n/a', 'n/b']);
});

test('a failed write is reported', async () => {
  const { numbers, storage, onFailure } = await openNumbers();
  storage.writeMode = 'full';

  putRecord(numbers, 'a', 1);
  await flushPromises();

  expect(onFailure.mock.calls).toEqual([['write']]);
});
