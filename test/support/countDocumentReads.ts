import { DocumentReference, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

const spyOnMethods = ({ prototype }, ...names: string[]) => names.map((name) => jest.spyOn(prototype, name));

/** Returns the billed reads and writes that `run` makes through firebase-admin in this process. */
export async function countDocumentOperations(run: () => Promise<unknown>) {
  const readSpies = [
    ...spyOnMethods(DocumentReference, 'get'),
    ...spyOnMethods(Query, 'get'),
    ...spyOnMethods(Transaction, 'get', 'getAll'),
  ];
  // A document and a transaction also write through a batch.
  const writeSpies = spyOnMethods(WriteBatch, 'create', 'set', 'update', 'delete');
  try {
    await run();
    const results = await Promise.all(readSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)));
    return {
      // A document, an empty query and a count of up to 1,000 documents each cost one read.
      readCount: results.flat().reduce((readCount, snapshot) => readCount + (snapshot.size || 1), 0),
      writeCount: writeSpies.flatMap((spy) => spy.mock.calls).length,
    };
  } finally {
    for (const spy of [...readSpies, ...writeSpies]) spy.mockRestore();
  }
}

export async function countDocumentReads(run: () => Promise<unknown>): Promise<number> {
  return (await countDocumentOperations(run)).readCount;
}
