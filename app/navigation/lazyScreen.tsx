import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { Loading } from '../components/common/Loading';

/** Loads a screen when it is first shown, so that a shared link does not wait for the Library or the Editor. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Screen = lazy(async () => ({ default: await load() }));
  return function LazyScreen(props: Props): ReactElement | null {
    const isFocused = useIsFocused();
    const [wasShown, setWasShown] = useState(isFocused);
    if (isFocused && !wasShown) setWasShown(true);
    return wasShown ? (
      <Suspense fallback={<Loading />}>
        <Screen {...props} />
      </Suspense>
    ) : null;
  };
}
