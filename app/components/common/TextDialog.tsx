import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../style/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';

interface TextDialogProps {
  title: string;
  field: Omit<ComponentProps<typeof Field>, 'error'>;
  action: string;
  /** The message of its failure is shown at the field, and the text stays. */
  onSubmit: (text: string) => Promise<void>;
  onClose: () => void;
}

export function TextDialog({ title, field, action, onSubmit, onClose }: TextDialogProps): ReactElement {
  const [text, setText] = useState(field.defaultValue ?? '');
  const submission = useMutation({ mutationFn: () => onSubmit(text), onSuccess: onClose });
  const submit = (): void => {
    if (!submission.isPending) submission.mutate();
  };
  return (
    <Dialog title={title} onDismiss={onClose}>
      <Field
        autoFocus
        enterKeyHint="done"
        {...field}
        error={submission.error?.message}
        onChangeText={(typed) => {
          setText(typed);
          submission.reset();
        }}
        onSubmitEditing={submit}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" onPress={onClose} style={styles.button} />
        <Button
          label={action}
          look="filled"
          isBusy={submission.isPending}
          onPress={submit}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.margin },
  button: { flexGrow: 1 },
});
