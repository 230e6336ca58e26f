import { screen } from '@testing-library/react-native';
import { act } from 'react';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export const hostsOfType = (type: string) => screen.container.queryAll((host) => host.type === type);

export const styleOf = (host: TestInstance) => StyleSheet.flatten(host.props.style) ?? {};

export const textOf = (node: TestInstance | string): string =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** Enough of a layout engine for a marker's content: stacks, rows, padding and wrapped text. */
export function measure(host: TestInstance): { width: number; height: number } {
  const style = styleOf(host);
  if (host.type === 'Text') {
    const { fontSize = 14, lineHeight = fontSize, maxWidth = Infinity } = style;
    const length = [...textOf(host)].length * fontSize * 0.5;
    return {
      width: Math.min(length, maxWidth),
      height: Math.max(1, Math.ceil(length / maxWidth)) * lineHeight,
    };
  }
  const parts = (host.children as TestInstance[])
    .filter((child) => styleOf(child).position !== 'absolute')
    .map(measure);
  const extent = (side: 'width' | 'height', padding = style.padding ?? 0) => {
    if (typeof style[side] === 'number') return style[side];
    const lengths = parts.map((part) => part[side]);
    const isLinedUp = (style.flexDirection === 'row') === (side === 'width');
    return 2 * padding + (isLinedUp ? lengths.reduce((sum, each) => sum + each, 0) : Math.max(0, ...lengths));
  };
  return {
    width: Math.max(style.minWidth ?? 0, extent('width', style.paddingHorizontal)),
    height: extent('height', style.paddingVertical) + (style.marginTop ?? 0),
  };
}

type Fiber = NonNullable<TestInstance['unstable_fiber']>;

function* components(fiber: Fiber | null, parents: Fiber[] = []): Generator<[Fiber, Fiber[]]> {
  for (; fiber; fiber = fiber.sibling) {
    const isComponent = typeof fiber.type === 'function';
    if (isComponent) yield [fiber, parents];
    yield* components(fiber.child, isComponent ? [...parents, fiber] : parents);
  }
}

function wholeTree() {
  let fiber = screen.root!.unstable_fiber!;
  while (fiber.return) fiber = fiber.return;
  return [...components(fiber.stateNode.current)];
}

/**
 * Counts, by name, the components that render during `action`; `origins` are those whose parents did not. React
 * gives a component new props or a new list of hooks each time that it renders, and keeps both when it skips it.
 */
export function countRenders(action: () => void) {
  const before = new Map(wholeTree().map(([fiber]) => [fiber, [fiber.memoizedProps, fiber.memoizedState]]));
  // All in one turn, so that nothing from a timer or the network is counted.
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  act(() => void action());
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const hasRendered = (fiber: Fiber) => {
    const [props, hooks] = before.get(fiber) ?? before.get(fiber.alternate!) ?? [];
    return props !== fiber.memoizedProps || hooks !== fiber.memoizedState;
  };
  const counts: Record<string, number> = {};
  const origins: string[] = [];
  for (const [fiber, parents] of wholeTree().filter(([fiber]) => hasRendered(fiber))) {
    counts[fiber.type.name] = (counts[fiber.type.name] ?? 0) + 1;
    if (!parents.some(hasRendered)) origins.push(fiber.type.name);
  }
  return { counts, origins: origins.sort() };
}
