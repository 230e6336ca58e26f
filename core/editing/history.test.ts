import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { extendStep, recordStep, redoStep, startHistory, undoStep } from '../index.ts';

test('history behaves as a list with a cursor, 100 steps deep', async () => {
  const action = fc.constantFrom('record', 'record', 'record', 'record', 'gesture', 'undo', 'redo');
  await fc.assert(
    fc.property(fc.array(action, { maxLength: 500, size: 'max' }), (actions) => {
      let history = startHistory(0);
      let [states, cursor] = [[0], 0];
      actions.forEach((name, step) => {
        const next = step + 1;
        if (name === 'undo') [history, cursor] = [undoStep(history), Math.max(0, cursor - 1)];
        else if (name === 'redo')
          [history, cursor] = [redoStep(history), Math.min(states.length - 1, cursor + 1)];
        else {
          history =
            name === 'record' ? recordStep(history, next) : extendStep(recordStep(history, -next), next);
          states = [...states.slice(0, cursor + 1), next].slice(-101);
          cursor = states.length - 1;
        }
      });
      expect(history).toEqual({
        past: states.slice(0, cursor),
        present: states[cursor],
        future: states.slice(cursor + 1),
      });
    }),
  );
});

test('an edit that changes nothing makes no step, and keeps Redo', () => {
  const undone = undoStep(recordStep(startHistory('a'), 'b'));
  expect(redoStep(recordStep(undone, 'a')).present).toBe('b');
});
