import { readFileSync } from 'node:fs';
import { runScript } from '@dev/backend/childProcesses';
import { startBackend } from '@dev/backend/startBackend';
import { backendAddress } from '@test/support/backendAddress';
import { accessCases } from './accessCases';
import { createMutants } from './createMutants';
import { openRulesProject } from './openRulesProject';
import { valueCases } from './valueCases';

const deniedCases = [...valueCases, ...accessCases].filter(({ isAllowed }) => !isAllowed);

/** Loosens each condition of the rules in turn, and returns how many no case of the matrix detects. */
async function countSurvivingMutants(): Promise<number> {
  const rules = readFileSync('firestore.rules', 'utf8');
  const project = await openRulesProject(rules);

  // The cases follow the order of the rules, so the search resumes at the previous match.
  let startIndex = 0;
  async function findWronglyAllowedCase() {
    for (let offset = 0; offset < deniedCases.length; offset++) {
      const index = (startIndex + offset) % deniedCases.length;
      if (!(await project.runCase(deniedCases[index]))) continue;
      startIndex = index;
      return deniedCases[index];
    }
  }

  const baselineFailure = await findWronglyAllowedCase();
  if (baselineFailure) throw new Error(`The unchanged rules allow "${baselineFailure.name}".`);

  const mutants = createMutants(rules);
  let survivorCount = 0;
  for (const mutant of mutants) {
    await project.loadRules(mutant.rules);
    const failedCase = await findWronglyAllowedCase();
    if (!failedCase) survivorCount++;
    console.log(`${mutant.description}\n    ${failedCase ? `fails: denies ${failedCase.name}` : 'SURVIVED'}`);
  }
  console.log(`${mutants.length - survivorCount} of ${mutants.length} mutants fail a case.`);
  await project.closeProject();
  return survivorCount;
}

runScript(async () => {
  await startBackend(backendAddress);
  const survivorCount = await countSurvivingMutants();
  if (survivorCount > 0) throw new Error(`survivorCount must be 0, received ${survivorCount}.`);
});
