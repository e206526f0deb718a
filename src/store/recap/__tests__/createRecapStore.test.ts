import { createRecapStore } from '../createRecapStore';

function createAccountWithRecords() {
  const valuesByName = new Map();
  const records = {
    readRecord: async (name) => valuesByName.get(name) ?? null,
    writeRecord: async (name, schema, value) => void valuesByName.set(name, schema.parse(value)),
  };
  return { records };
}

test('the seen month outlasts a relaunch, and an earlier recap does not replace it', async () => {
  const account = createAccountWithRecords();
  await createRecapStore(account).getState().markSeen('2026-08');

  const store = createRecapStore(account);
  await store.getState().markSeen('2026-07');

  expect(store.getState()).toMatchObject({ isLoaded: true, seenMonth: '2026-08' });
});
