import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useRemoveReceived } from '../../hooks/useRemoveReceived';
import { useStoreWhileShown } from '../../hooks/useStoreWhileShown';
import type { ReceivedSummary } from '../../stores/receivedStore';
import { LibraryNotice, LibraryPage } from './LibraryPage';
import { MapRow, type Badge } from './MapRow';

function badgesOf({ removed, unseen }: ReceivedSummary): Badge[] {
  if (removed) return [{ tone: 'error', text: 'Removed by its maker' }];
  return unseen ? [{ tone: 'warning', text: 'New changes' }] : [];
}

export function ReceivedTab(): ReactElement {
  const navigation = useNavigation();
  const { received } = useServices();
  const remove = useRemoveReceived();
  const now = useNow();
  const summaries = useStoreWhileShown(received.store, (state) => state.summaries);
  const saveError = useStoreWhileShown(received.store, (state) => state.saveError);
  return (
    <LibraryPage
      title="Received"
      whenEmpty="Enter a route code to get someone’s map, and every update that they upload."
      notices={saveError && <LibraryNotice tone="error" text={saveError} />}
      maps={summaries}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => (
        <MapRow
          map={item}
          now={now}
          badges={badgesOf(item)}
          onOpen={() => navigation.navigate('Viewer', { code: item.code })}
          onOptions={() => void remove(item)}
          onSwipe={() => remove(item)}
        />
      )}
    />
  );
}
