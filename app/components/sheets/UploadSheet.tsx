import { canUpload, groupCode, LIMITS } from '@route-map/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useAsk } from '../../contexts/AskContext';
import { useEditor } from '../../contexts/EditorContext';
import { useServices } from '../../contexts/ServicesContext';
import { useUpload } from '../../hooks/useUpload';
import { useUploadedMaps } from '../../hooks/useUploadedMaps';
import type { OwnMap } from '../../stores/ownMapsStore';
import { sizes, typography } from '../../style/theme';
import { Button } from '../common/Button';
import { Notice, type NoticeProps } from '../common/Notice';
import { SharedCode } from './SharedCode';
import { Sheet } from './Sheet';

const RECOUNT_MS = 3000;

function standingOf({ contents, shared, hasChanges }: OwnMap, serverVersion = 0): NoticeProps | null {
  if (!canUpload(contents))
    return { tone: 'warning', text: `A map needs at least ${LIMITS.minPoints} points to be uploaded.` };
  if (!shared) return null;
  if (serverVersion > shared.version) {
    return {
      tone: 'warning',
      text: `Another device has uploaded version ${serverVersion}. Upload lets you choose.`,
    };
  }
  return hasChanges
    ? { tone: 'warning', text: `Changes since version ${shared.version} are not uploaded yet.` }
    : { tone: 'success', icon: 'check-circle', text: 'Everything is uploaded.' };
}

export function UploadSheet({
  id,
  onHeight,
}: {
  id: string;
  onHeight: (height: number) => void;
}): ReactElement | null {
  const editor = useEditor();
  const ask = useAsk();
  const { ownMaps, sharing } = useServices();
  const map = useStore(ownMaps.store, ({ opened }) => opened[id]);
  const onServer = useUploadedMaps(RECOUNT_MS).find(({ code }) => code === map?.shared?.code);
  const upload = useUpload(id);
  const stop = useMutation({
    async mutationFn() {
      upload.reset();
      const answer = await ask({
        title: 'Stop sharing this map?',
        message:
          'Its code will never work again, and recipients will see that the map was removed. You keep the map.',
        choices: [{ label: 'Withdraw the code', look: 'danger' }],
      });
      if (answer) await sharing.stopSharing(id);
    },
  });
  if (!map) return null;

  const failure = upload.error ?? stop.error;
  const notice = failure
    ? { tone: 'error' as const, text: failure.message }
    : standingOf(map, onServer?.version);
  const lostCode = upload.data?.previousCode;

  return (
    <Sheet
      title="Upload"
      onHeight={onHeight}
      onClose={() => editor.showSheet(null)}
      footer={
        <>
          {map.shared && (
            <Button
              label="Stop sharing"
              look="danger"
              disabled={stop.isPending}
              onPress={() => stop.mutate()}
              style={styles.minor}
            />
          )}
          <Button
            testID="upload-now"
            label="Upload"
            icon="cloud-upload"
            look="filled"
            disabled={!canUpload(map.contents)}
            isBusy={upload.isPending}
            onPress={() => {
              stop.reset();
              upload.mutate();
            }}
            style={styles.major}
          />
        </>
      }
    >
      <View style={styles.body}>
        {lostCode && (
          <Notice
            tone="warning"
            text="This map’s code has changed."
            detail={`The server no longer knows ${groupCode(lostCode)}. Send your recipients the new code.`}
          />
        )}
        {map.shared ? (
          <SharedCode title={map.title} shared={map.shared} />
        ) : (
          <Text style={typography.body}>
            Uploading gives this map a route code. Anyone with the code gets the map, and every later upload.
          </Text>
        )}
        {notice && <Notice {...notice} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: sizes.gap },
  minor: { flex: 1, paddingHorizontal: 4 },
  major: { flex: 1.5 },
});
