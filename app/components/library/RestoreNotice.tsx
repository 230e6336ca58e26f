import { countOf } from '@route-map/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useUploadedMaps } from '../../hooks/useUploadedMaps';
import { useStoreWhileShown } from '../../hooks/useStoreWhileShown';
import { LibraryNotice } from './LibraryPage';

/** Offers the maker's uploads that this device lacks, as after a reinstall or with a recovery key. */
export function RestoreNotice(): ReactElement | null {
  const { ownMaps, sharing } = useServices();
  const summaries = useStoreWhileShown(ownMaps.store, (state) => state.summaries);
  const held = new Set(summaries.map(({ remoteId }) => remoteId));
  const missing = useUploadedMaps().filter(({ id, localId }) => localId === null && !held.has(id));
  const restore = useMutation({
    async mutationFn() {
      for (const { id } of missing) await sharing.restore(id);
    },
  });
  if (missing.length === 0) return null;
  return (
    <LibraryNotice
      tone="warning"
      icon="cloud-download"
      text={`${countOf(missing.length, 'map')} that you uploaded ${missing.length === 1 ? 'is' : 'are'} not on this device.`}
      detail={restore.error?.message}
      action={{ label: restore.isPending ? 'Restoring…' : 'Restore', onPress: () => restore.mutate() }}
    />
  );
}
