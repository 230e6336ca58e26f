import { readCoordinates, type FoundPlace, type LatLng } from '@route-map/core';
import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

type PlaceSearch =
  | { state: 'idle' | 'searching' | 'slow' | 'none' }
  | { state: 'found'; places: FoundPlace[] }
  | { state: 'failed'; reason: string; retry: () => void };

const TYPING_PAUSE_MS = 200;
const SLOW_MS = 3000;

function useHasLasted(text: string, milliseconds: number): boolean {
  const [lasting, setLasting] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setLasting(text), milliseconds);
    return () => clearTimeout(timer);
  }, [milliseconds, text]);
  return lasting === text;
}

/** Searches as the user types. Coordinates resolve on the device. `onBest` gets the first result, once known. */
export function usePlaceSearch(
  typed: string,
  near: LatLng,
  onBest?: (place: FoundPlace) => void,
): PlaceSearch {
  const { api } = useServices();
  const text = typed.trim();
  const coordinates = useMemo(() => {
    const place = readCoordinates(text);
    return place && [{ ...place, label: `${Number(place.lat.toFixed(6))}, ${Number(place.lng.toFixed(6))}` }];
  }, [text]);
  const hasPaused = useHasLasted(text, TYPING_PAUSE_MS);
  const isSlow = useHasLasted(text, SLOW_MS);
  const query = useQuery({
    queryKey: ['places', text, near.lat, near.lng],
    queryFn: ({ signal }) => api.geocode(text, near, signal),
    enabled: hasPaused && text !== '' && !coordinates,
    gcTime: 0,
  });

  // The server builds its index of cities for the first search, and can do that while the user types.
  usePrefetchQuery({ queryKey: ['place index'], queryFn: () => api.geocode('a'), gcTime: Infinity });

  const places = coordinates ?? query.data;
  const best = places?.[0];
  useEffect(() => {
    if (best) onBest?.(best);
  }, [best, onBest]);

  if (text === '') return { state: 'idle' };
  if (places) return places.length > 0 ? { state: 'found', places } : { state: 'none' };
  if (query.error) return { state: 'failed', reason: query.error.message, retry: () => void query.refetch() };
  return { state: isSlow ? 'slow' : 'searching' };
}
