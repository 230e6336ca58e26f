import { LIMITS } from '../map/limits.ts';

export interface History<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
}

export function startHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function recordStep<State>(history: History<State>, next: State): History<State> {
  if (next === history.present) return history;
  return { past: [...history.past, history.present].slice(-LIMITS.undoSteps), present: next, future: [] };
}

/** Continues the last step, so that a whole gesture is undone at once. */
export function extendStep<State>(history: History<State>, next: State): History<State> {
  return { ...history, present: next };
}

export function undoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past.at(-1)!, future: [present, ...future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0]!, future: future.slice(1) };
}
