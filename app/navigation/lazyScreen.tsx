import { useIsFocused, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { Loading } from '../components/common/Loading';
import { Message } from '../components/common/Message';

/**
 * Loads a screen when it is first shown, so that a shared link does not wait for the Library or the Editor.
 * Not React's `lazy`, which would keep a failure from a moment offline until the page is reloaded.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactElement {
    const {
      data: Screen,
      isError,
      refetch,
    } = useQuery({
      queryKey: ['screen', useRoute().name],
      queryFn: load,
      enabled: useIsFocused(),
      refetchOnReconnect: true,
      staleTime: Infinity,
      gcTime: Infinity,
    });
    if (Screen) return <Screen {...props} />;
    if (!isError) return <Loading />;
    return (
      <Message
        icon="cloud-off"
        title="This screen could not be loaded"
        text="It needs a connection the first time. Your maps are safe on this device."
      >
        <Button label="Try again" look="filled" onPress={() => void refetch()} />
      </Message>
    );
  };
}
