import fc from 'fast-check';

const PHONE_COUNT = 2;
export const GAME_COUNT = 4;

const generateIndex = (count: number) => fc.nat({ max: count - 1 });

function generateCommand(type: string, weight: number, fields = {}) {
  const arbitrary = fc.record({
    type: fc.constant(type),
    phoneIndex: generateIndex(PHONE_COUNT),
    ...fields,
    /** How long background work runs before the next command. Short delays leave requests in flight. */
    delayMs: fc.constantFrom(0, 0, 5, 10, 15, 30, 60, 200, 3000),
  });
  return { arbitrary, weight };
}

const gameIndex = generateIndex(GAME_COUNT);

export function generateCommands(minLength: number, maxLength: number) {
  const command = fc.oneof(
    generateCommand('receive', 5, { gameIndex }),
    generateCommand('import', 2, { gameIndex }),
    generateCommand('rename', 5, { gameIndex, isCleared: fc.boolean() }),
    generateCommand('trim', 3, { gameIndex, endT: fc.constantFrom(null, 200_000, 400_000) }),
    generateCommand('delete', 2, { gameIndex }),
    generateCommand('togglePitch', 1),
    generateCommand('toggleOnline', 3),
    generateCommand('restart', 2),
    generateCommand('scheduleCrash', 3, { writeCount: fc.nat({ max: 4 }) }),
    generateCommand('loseReply', 2),
    generateCommand('fillDisk', 1, { writeCount: fc.nat({ max: 3 }) }),
    generateCommand('freeDisk', 1),
    generateCommand('switchAccount', 1),
  );
  return fc.array(command, { minLength, maxLength, size: 'max' });
}
