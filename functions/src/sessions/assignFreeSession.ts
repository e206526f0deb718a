import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../platform/activeAccount';
import { getUserCollection, getUserReference } from '../platform/references';

function compareUploadOrder(first: QueryDocumentSnapshot, second: QueryDocumentSnapshot): number {
  return (
    first.createTime.seconds - second.createTime.seconds ||
    first.createTime.nanoseconds - second.createTime.nanoseconds ||
    Date.parse(first.get('startedAt')) - Date.parse(second.get('startedAt'))
  );
}

/** Unlocks the account's earliest upload, once, whichever upload's event arrives first. */
export function assignFreeSession(uid: string): Promise<void> {
  return runAccountTransaction(uid, async (transaction, profile) => {
    if (profile.freeSessionUsed) return;
    // A query cannot order by createTime. This one finds only the uploads that precede the first event.
    const { docs } = await transaction.get(getUserCollection(uid, 'sessions').select('startedAt'));
    if (docs.length === 0) return;
    const [earliestUpload] = docs.sort(compareUploadOrder);
    transaction.update(earliestUpload.ref, { isFreeUnlocked: true, updatedAt: FieldValue.serverTimestamp() });
    transaction.update(getUserReference(uid), { freeSessionUsed: true });
  });
}
