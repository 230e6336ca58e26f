import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import type { UploadedMap } from '../services/maps/sharing';

/** The server's list of the maker's uploads, fresh whenever the screen is shown. Empty until it answers. */
export function useUploadedMaps(refetchInterval?: number): UploadedMap[] {
  const { sharing, connection } = useServices();
  const isLive = useStore(connection.store, ({ live }) => live);
  const enabled = useIsFocused() && isLive;
  // A list from an earlier visit may name maps that have been deleted since.
  const { data } = useQuery({
    queryKey: ['uploads', enabled],
    queryFn: sharing.listUploaded,
    enabled,
    refetchInterval,
    gcTime: 0,
  });
  return data ?? [];
}
