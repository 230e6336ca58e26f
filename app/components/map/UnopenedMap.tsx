import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { Loading } from '../common/Loading';
import { Message } from '../common/Message';

interface UnopenedMapProps {
  isOnDevice: boolean;
  failure: Error | null;
  onBack: () => void;
}

/** Stands in for the Editor or the Viewer while their map is being read, and when it cannot be. */
export function UnopenedMap({ isOnDevice, failure, onBack }: UnopenedMapProps): ReactElement {
  if (isOnDevice && !failure) return <Loading />;
  return (
    <Message
      icon="error-outline"
      title="This map cannot be opened"
      text={failure?.message ?? 'It is no longer on this device.'}
    >
      <Button label="Go to my maps" look="filled" onPress={onBack} />
    </Message>
  );
}
