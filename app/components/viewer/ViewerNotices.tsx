import { describeAge, fitCamera, type Changes } from '@route-map/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { useServices } from '../../contexts/ServicesContext';
import { useNow } from '../../hooks/useNow';
import type { ReceivedMap } from '../../stores/receivedStore';
import { MapNotice } from '../map/MapNotice';

const PROBLEMS = {
  offline: 'Offline – showing saved version',
  unknown_code: 'The server does not know this code – showing saved version',
};

function UpdateNotice({ changes: { places } }: { changes: Changes }): ReactElement {
  const camera = useMapCamera();
  const isOutOfView = useStore(camera.store, () => !places.every(camera.isInView));
  const show = (): void =>
    camera.frame((screen, insets) => fitCamera(places, screen, insets, camera.live.getState().camera.zoom));
  return (
    <MapNotice
      tone="success"
      icon="check-circle"
      text="Updated just now"
      action={isOutOfView ? { label: 'Show', onPress: show } : undefined}
    />
  );
}

export function ViewerNotices({ map, changes }: { map: ReceivedMap; changes: Changes | null }): ReactElement {
  const now = useNow();
  const saveError = useStore(useServices().received.store, (state) => state.saveError);
  if (map.removed) return <MapNotice tone="error" icon="link-off" text="This map was removed by its maker" />;
  return (
    <>
      {map.problem && (
        <MapNotice
          tone="warning"
          icon="cloud-off"
          text={PROBLEMS[map.problem]}
          detail={`Last checked ${describeAge(new Date(map.checkedAt), now)}`}
        />
      )}
      {changes && <UpdateNotice changes={changes} />}
      {saveError && <MapNotice tone="error" text={saveError} />}
    </>
  );
}
