import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { NoticeProps } from './Notice';

/** Trouble that concerns every map: a failed save, and a failed sign-in. */
export function DeviceNotices({ as: Shown }: { as: ComponentType<NoticeProps> }): ReactElement {
  const { ownMaps, connection } = useServices();
  const saveError = useStore(ownMaps.store, (state) => state.saveError);
  const hasSignInFailed = useStore(connection.store, ({ signIn }) => signIn === 'failed');
  return (
    <>
      {saveError && (
        <Shown
          tone="error"
          text={saveError}
          action={{ label: 'Save again', onPress: () => void ownMaps.retrySave() }}
        />
      )}
      {hasSignInFailed && (
        <Shown
          tone="warning"
          text="Not connected. You can still edit."
          action={{ label: 'Retry', onPress: () => void connection.retry() }}
        />
      )}
    </>
  );
}
