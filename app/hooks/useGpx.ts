import { useNavigation } from '@react-navigation/native';
import { countOf, describeLength } from '@route-map/core';
import { checkGpxSize, gpxToMap, readGpx, writeGpx, type GpxChoice } from '@route-map/core/gpx';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useAsk } from '../contexts/AskContext';
import { useServices } from '../contexts/ServicesContext';
import { offerFile, readPickedFile } from '../services/files';
import { newId } from '../services/ids';

interface GpxActions {
  isImporting: boolean;
  importFile: () => void;
  exportMap: (id: string) => Promise<void>;
}

const NOT_IN_FILE_NAMES = /[^\p{L}\p{M}\p{N} _-]+/gu;

/** Numbered, because two tracks may agree in name, length and count. */
const describeChoice = ({ label, pointCount, metres }: GpxChoice, index: number): string =>
  `${index + 1}. ${label} · ${describeLength(metres)} · ${countOf(pointCount, 'point')}`;

export function useGpx(): GpxActions {
  const navigation = useNavigation();
  const { ownMaps } = useServices();
  const ask = useAsk();
  const tell = async (title: string, message: string): Promise<void> =>
    void (await ask({ title, message, choices: [], cancel: 'OK' }));

  const importing = useMutation({
    async mutationFn(picked: DocumentPickerAsset) {
      checkGpxSize(picked.size ?? 0);
      const file = readGpx(await readPickedFile(picked));
      let choice = file.choices[0];
      if (file.choices.length > 1) {
        const answer = await ask({
          title: 'Which part of the file?',
          message: 'It has separate tracks or segments, and a map has one route.',
          choices: file.choices.map((part, index) => ({ label: describeChoice(part, index) })),
        });
        choice = file.choices.find((part, index) => describeChoice(part, index) === answer);
        if (!choice) return;
      }
      const name = file.name ?? choice?.name ?? (picked.name.replace(/\.gpx$/i, '').trim() || null);
      const { title, contents, notices } = gpxToMap({ ...file, name }, choice, newId);
      const id = await ownMaps.create(title, contents);
      if (notices.length > 0) await tell('Imported, with changes', notices.join('\n\n'));
      navigation.navigate('Editor', { id });
    },
    onError: (error) => void tell('The file was not imported', error.message),
  });

  return {
    isImporting: importing.isPending,
    importFile() {
      // Any type, because phones rarely know GPX's.
      getDocumentAsync({ type: '*/*', base64: false }).then(
        ({ assets }) => assets?.[0] && importing.mutate(assets[0]),
        (error: Error) => tell('The file was not imported', error.message),
      );
    },
    async exportMap(id) {
      try {
        const { title, contents } = await ownMaps.open(id);
        const name = title.replace(NOT_IN_FILE_NAMES, '').trim() || 'route';
        await offerFile(`${name}.gpx`, 'application/gpx+xml', writeGpx(title, contents));
      } catch (error) {
        await tell('The map was not exported', (error as Error).message);
      } finally {
        ownMaps.close(id);
      }
    },
  };
}
