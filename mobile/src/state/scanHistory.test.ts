import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { flushPromises } from '../../test/flushPromises';
import { recordScan } from './scanHistory';
import { loadUserData } from './userData';

async function createFullHistory() {
  const storage = createMemoryStorage();
  const { scans } = await loadUserData(storage, ['en']);
  for (let number = 1; number <= 500; number += 1) recordScan(scans, `code-${number}`);
  await flushPromises();
  return { storage, scans };
}

afterEach(() => jest.restoreAllMocks());

test('the 501st scan drops the oldest, also from storage', async () => {
  const { storage, scans } = await createFullHistory();

  recordScan(scans, 'code-501');
  await flushPromises();

  expect(storage.listKeys('scans/')).toHaveLength(500);
  expect(storage.listKeys('scans/')).toContain('scans/v1/code-501');
  expect(storage.listKeys('scans/')).not.toContain('scans/v1/code-1');
});

test('a code that is scanned again is no longer the oldest', async () => {
  const { scans } = await createFullHistory();

  recordScan(scans, 'code-1');
  recordScan(scans, 'code-501');

  expect(scans.getState().has('code-1')).toBe(true);
  expect(scans.getState().has('code-2')).toBe(false);
});

test('a scan is the newest also after the clock was set back', async () => {
  const { scans } = await createFullHistory();
  jest.spyOn(Date, 'now').mockReturnValue(0);

  recordScan(scans, 'code-501');

  expect(scans.getState().has('code-501')).toBe(true);
});
