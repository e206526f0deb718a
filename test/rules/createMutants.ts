const CONDITION_LINE = /^(\s*(?:return|&&|allow [a-z, ]+: if) )(.+?)(;?)$/;
const ALLOW_LINE = /^\s*allow ([a-z, ]+):/;
const MATCH_LINE = /^\s*match \/(?!databases)/;

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

interface Mutant {
  description: string;
  rules: string;
}

/** Returns the operations that the `match` block at `matchIndex` allows to nobody. */
function findDeniedOperations(lines: string[], matchIndex: number): string[] {
  const endIndex = lines.findIndex((line, index) => index > matchIndex && MATCH_LINE.test(line));
  const allowedOperations = lines
    .slice(matchIndex + 1, endIndex === -1 ? undefined : endIndex)
    .flatMap((line) => ALLOW_LINE.exec(line)?.[1].replace('read', 'get, list').split(', ') ?? []);
  return OPERATIONS.filter((operation) => !allowedOperations.includes(operation));
}

/** Returns the rules with one condition replaced by `true`, or one denied operation allowed, for each of them. */
export function createMutants(rules: string): Mutant[] {
  const lines = rules.split('\n');
  const createMutant = (index: number, change: string, replacement: string) => ({
    description: `line ${index + 1}: ${change}`,
    rules: lines.with(index, replacement).join('\n'),
  });

  return lines.flatMap((line, index) => {
    if (MATCH_LINE.test(line)) {
      return findDeniedOperations(lines, index).map((operation) =>
        createMutant(index, `allow ${operation}`, `${line} allow ${operation}: if request.auth != null;`),
      );
    }
    const [, prefix, condition, terminator] = CONDITION_LINE.exec(line) ?? [];
    const isPath = condition?.startsWith('/');
    if (condition === undefined || isPath) return [];
    return [createMutant(index, `drop ${condition.slice(0, 90)}`, `${prefix}true${terminator}`)];
  });
}
