import { FieldValue } from 'firebase-admin/firestore';
import { runAccountTransaction } from '../platform/activeAccount';
import { getUserCollection } from '../platform/references';

/** Sets the venue's `sessionCount`, or deletes the venue when it has no session. */
export function recountVenue(uid: string, venueId: string): Promise<void> {
  const reference = getUserCollection(uid, 'venues').doc(venueId);
  const countQuery = getUserCollection(uid, 'sessions').where('venueId', '==', venueId).count();
  return runAccountTransaction(uid, async (transaction) => {
    const sessionCount = (await transaction.get(countQuery)).data().count;
    if (sessionCount === 0) transaction.delete(reference);
    else transaction.update(reference, { sessionCount, updatedAt: FieldValue.serverTimestamp() });
  });
}
