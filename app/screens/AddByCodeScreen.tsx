import { CODE_LENGTH, readCode } from '@route-map/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/common/Button';
import { Field } from '../components/common/Field';
import { Page } from '../components/common/Page';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../navigation/routes';
import { failedWith, ServiceError } from '../services/errors';
import { colors, sizes, typography } from '../style/theme';

export function AddByCodeScreen({ route, navigation }: ScreenProps<'AddByCode'>): ReactElement {
  const { received, ownMaps, sharing } = useServices();
  const linked = route.params?.code;
  const [typed, setTyped] = useState(linked ?? '');
  const reading = readCode(typed);
  const code = 'code' in reading ? reading.code : undefined;
  const ownId = useStore(ownMaps.store, ({ summaries }) => summaries.find((map) => map.code === code)?.id);

  const add = useMutation({ mutationFn: received.add });
  const restore = useMutation({
    async mutationFn() {
      const upload = (await sharing.listUploaded()).find((map) => map.code === code);
      if (!upload) throw new ServiceError('code_not_found', 'Code not found');
      return sharing.restore(upload.id);
    },
  });
  const edit = (id: string): void => navigation.replace('Editor', { id });

  // Callbacks given to `mutate` are dropped if the user has left by then.
  const { mutate } = add;
  const submit = useCallback(
    (text: string) => mutate(text, { onSuccess: (added) => navigation.replace('Viewer', { code: added }) }),
    [mutate, navigation],
  );
  useEffect(() => {
    if (linked) submit(linked);
  }, [linked, submit]);

  return (
    <Page title="Add by Code" onBack={navigation.goBack}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <Field
          label="Route code"
          autoFocus={!linked}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          defaultValue={linked}
          error={(restore.error ?? add.error)?.message}
          onChangeText={(text) => {
            setTyped(text);
            add.reset();
            restore.reset();
          }}
          onSubmitEditing={() => submit(typed)}
          style={styles.code}
        />
        {failedWith(add.error, 'own_map') &&
          (ownId ? (
            <Button label="Open in the Editor" icon="edit" onPress={() => edit(ownId)} />
          ) : (
            <Button
              label="Restore it to this device"
              icon="restore"
              isBusy={restore.isPending}
              onPress={() => restore.mutate(undefined, { onSuccess: edit })}
            />
          ))}
        <Button label="Add" look="filled" isBusy={add.isPending} onPress={() => submit(typed)} />
        <Text style={typography.detail}>
          Type the {CODE_LENGTH} characters that the map’s maker gave you, or paste their link or whole
          message.
        </Text>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: sizes.margin, padding: sizes.padding },
  code: { ...typography.code, backgroundColor: colors.codeBox, fontSize: 28, textAlign: 'center' },
});
