import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { StyleSpecification } from 'maplibre-gl';

interface BaseMap {
  style: StyleSpecification | string;
  credits: string;
  streets: [west: number, south: number, east: number, north: number] | null;
}

export function useBaseMap(): BaseMap | undefined {
  return useQuery({
    queryKey: ['base map'],
    queryFn: async () => {
      const { data } = await axios.get<BaseMap>('/basemap/config', {
        responseType: 'json',
        transitional: { silentJSONParsing: false },
      });
      return data;
    },
    staleTime: Infinity,
    retry: true,
  }).data;
}
