import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { loadMapFonts } from '../../style/mapFonts';
import { Button } from './Button';
import { Loading } from './Loading';
import { Message } from './Message';

/** Shows its children once the device's own maps and fonts are read. The network plays no part. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['start'],
    queryFn: () => Promise.all([services.start(), loadMapFonts()]),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (isSuccess) return children;
  if (!error) return <Loading />;
  return (
    <Message icon="error-outline" title="The app could not start" text={error.message}>
      <Button label="Try again" look="filled" onPress={() => void refetch()} />
    </Message>
  );
}
