import { handleSessionChange } from '@functions/sessions/handleSessionChange';
import { countDocumentReads } from '@test/support/countDocumentReads';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { countUploadOperations, createCareer } from './career';

openIsolatedProject();

test('an upload takes the same reads after 500 games as after 20', async () => {
  const readCounts = [
    (await countUploadOperations(await createCareer(20))).readCount,
    (await countUploadOperations(await createCareer(500))).readCount,
  ];
  expect(readCounts).toEqual([12, 12]);
});

test('a rename takes no read', async () => {
  const account = await createCareer(1);
  const [{ id }] = await account.readCollection('sessions');
  await account.editSession(id, { title: 'Sunday 5s' });
  expect(await countDocumentReads(() => handleSessionChange(account.pendingEvents[0]))).toBe(0);
});
