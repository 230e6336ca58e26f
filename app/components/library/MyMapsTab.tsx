import { useNavigation } from '@react-navigation/native';
import { countOf } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { useAsk } from '../../contexts/AskContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useGpx } from '../../hooks/useGpx';
import { useNow } from '../../hooks/useNow';
import { useStoreWhileShown } from '../../hooks/useStoreWhileShown';
import type { OwnMapSummary } from '../../stores/ownMapsStore';
import { afterDialogFades } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { TextDialog } from '../common/TextDialog';
import { LibraryNotice, LibraryPage } from './LibraryPage';
import { MapRow, type Badge } from './MapRow';
import { RestoreNotice } from './RestoreNotice';

function badgesOf({ code, hasChanges }: OwnMapSummary): Badge[] {
  if (!code) return [];
  const uploaded: Badge = { tone: 'success', text: `Uploaded · ${code}` };
  return hasChanges ? [uploaded, { tone: 'warning', text: 'Changes not uploaded' }] : [uploaded];
}

export function MyMapsTab(): ReactElement {
  const navigation = useNavigation();
  const { ownMaps, sharing } = useServices();
  const ask = useAsk();
  const toast = useToast();
  const gpx = useGpx();
  const now = useNow();
  const summaries = useStoreWhileShown(ownMaps.store, (state) => state.summaries);
  const damagedCount = useStoreWhileShown(ownMaps.store, ({ damaged }) => damaged.length);
  const [renaming, setRenaming] = useState<OwnMapSummary | null>(null);

  const confirmDelete = async ({ id, title, code }: OwnMapSummary): Promise<void> => {
    const answer = await ask({
      title: `Delete “${title}”?`,
      message: code
        ? `The code ${code} will never work again, and recipients will see that the map was removed.`
        : 'This cannot be undone.',
      choices: [{ label: 'Delete', look: 'danger' }],
    });
    if (answer) await sharing.deleteMap(id).catch((error: Error) => toast(error.message));
  };

  const showOptions = async (map: OwnMapSummary): Promise<void> => {
    const answer = await ask({
      title: map.title,
      choices: [{ label: 'Rename' }, { label: 'Export GPX' }, { label: 'Delete', look: 'danger' }],
    });
    if (answer === 'Delete') return confirmDelete(map);
    await afterDialogFades();
    if (answer === 'Rename') setRenaming(map);
    if (answer === 'Export GPX') await gpx.exportMap(map.id);
  };

  return (
    <>
      <LibraryPage
        title="My maps"
        whenEmpty="Tap a route onto a map and share it by code, or enter a code that someone sent you."
        actions={
          <IconButton
            label="Import GPX"
            icon="file-open"
            disabled={gpx.isImporting}
            onPress={gpx.importFile}
          />
        }
        notices={
          <>
            <RestoreNotice />
            {damagedCount > 0 && (
              <LibraryNotice
                tone="error"
                text={`${countOf(damagedCount, 'stored map')} cannot be read.`}
                detail="The damaged data is kept on this device."
              />
            )}
          </>
        }
        maps={summaries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MapRow
            map={item}
            now={now}
            badges={badgesOf(item)}
            onOpen={() => navigation.navigate('Editor', { id: item.id })}
            onOptions={() => void showOptions(item)}
            onSwipe={() => confirmDelete(item)}
          />
        )}
      />
      {renaming && (
        <TextDialog
          title="Rename"
          field={{ label: 'Title', defaultValue: renaming.title }}
          action="Save"
          onSubmit={(title) => ownMaps.rename(renaming.id, title)}
          onClose={() => setRenaming(null)}
        />
      )}
    </>
  );
}
