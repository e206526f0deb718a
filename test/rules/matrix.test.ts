import { readFileSync } from 'node:fs';
import { sessionClientFieldsSchema } from '@/logic/session/session';
import { accessCases } from './accessCases';
import { SESSION_FIELDS } from './documents';
import { openRulesProject } from './openRulesProject';
import { valueCases } from './valueCases';

let project: Awaited<ReturnType<typeof openRulesProject>>;

beforeAll(async () => {
  project = await openRulesProject(readFileSync('firestore.rules', 'utf8'));
});

afterAll(() => project.closeProject());

test('the session that the cases write has the shape of sessionClientFieldsSchema', () => {
  expect(sessionClientFieldsSchema.parse(SESSION_FIELDS)).toEqual(SESSION_FIELDS);
});

for (const rulesCase of [...accessCases, ...valueCases]) {
  test(`${rulesCase.isAllowed ? 'allows' : 'denies'} ${rulesCase.name}`, async () => {
    expect(await project.runCase(rulesCase)).toBe(rulesCase.isAllowed);
  });
}
