import { countOf } from '@route-map/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useCopy } from '../../hooks/useCopy';
import { colors, sizes, typography } from '../../style/theme';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';
import { TextDialog } from '../common/TextDialog';

export function RecoverySettings(): ReactElement {
  const { session, sharing } = useServices();
  const toast = useToast();
  const copy = useCopy();
  const [isEntering, setIsEntering] = useState(false);
  const reveal = useMutation({ mutationFn: session.recoveryKey, onError: (error) => toast(error.message) });
  const key = reveal.data;

  const enterKey = async (typed: string): Promise<void> => {
    const missing = (await session.enterRecoveryKey(typed)).filter(({ localId }) => localId === null);
    for (const { id } of missing) await sharing.restore(id);
    toast(`Key accepted. ${countOf(missing.length, 'map')} restored.`);
  };

  return (
    <>
      <Row
        icon="key"
        title="Show recovery key"
        subtitle="Lets you update your codes from another device"
        onPress={() => reveal.mutate()}
      />
      <Row
        icon="devices"
        title="Enter a recovery key"
        subtitle="Brings another device’s uploaded maps here"
        onPress={() => setIsEntering(true)}
      />
      {key && (
        <Dialog title="Your recovery key" onDismiss={reveal.reset}>
          <Text selectable testID="recovery-key" style={styles.key}>
            {key}
          </Text>
          <Text style={typography.detail}>
            Keep it private. Whoever has it can change or delete the maps that you have uploaded.
          </Text>
          <Button
            label="Copy"
            icon="content-copy"
            onPress={() => void copy(key, 'Recovery key copied').then(reveal.reset)}
          />
          <Button label="Close" onPress={reveal.reset} />
        </Dialog>
      )}
      {isEntering && (
        <TextDialog
          title="Enter a recovery key"
          field={{
            label: 'Recovery key',
            autoCapitalize: 'characters',
            autoComplete: 'off',
            autoCorrect: false,
          }}
          action="Use key"
          onSubmit={enterKey}
          onClose={() => setIsEntering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    ...typography.code,
    padding: sizes.margin,
    borderRadius: sizes.radius,
    backgroundColor: colors.codeBox,
    fontSize: 18,
  },
});
