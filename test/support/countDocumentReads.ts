import { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

/** Returns the billed reads that `run` makes through the `get` methods of firebase-admin in this process. */
export async function countDocumentReads(run: () => Promise<unknown>): Promise<number> {
  const spies = [DocumentReference, Query, Transaction].map(({ prototype }) =>
    jest.spyOn(prototype as any, 'get'),
  );
  try {
    await run();
    const snapshots = await Promise.all(spies.flatMap((spy) => spy.mock.results.map(({ value }) => value)));
    // A document, an empty query and a count of up to 1,000 documents each cost one read.
    return snapshots.reduce((readCount, snapshot) => readCount + (snapshot.size || 1), 0);
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
