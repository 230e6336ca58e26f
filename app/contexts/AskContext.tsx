import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button, type ButtonLook } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { typography } from '../style/theme';
import { useRequired } from './required';

interface Question<Label extends string> {
  title: string;
  message?: string;
  choices: { label: Label; look?: ButtonLook }[];
  /** The name of the button that changes nothing. */
  cancel?: string;
}

/** Resolves to the chosen label, or to null when the dialog is cancelled. */
type Ask = <const Label extends string>(question: Question<Label>) => Promise<Label | null>;

interface OpenQuestion extends Question<string> {
  answer: (label: string | null) => void;
}

const AskContext = createContext<Ask | null>(null);

export const useAsk = (): Ask => useRequired(AskContext);

export function AskProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        const answer = (label: string | null): void => {
          setOpen(null);
          resolve(question.choices.find((choice) => choice.label === label)?.label ?? null);
        };
        setOpen({ ...question, answer });
      }),
    [],
  );
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Dialog title={open.title} onDismiss={() => open.answer(null)}>
          {open.message && <Text style={typography.body}>{open.message}</Text>}
          {open.choices.map(({ label, look }) => (
            <Button key={label} label={label} look={look} onPress={() => open.answer(label)} />
          ))}
          <Button label={open.cancel ?? 'Cancel'} onPress={() => open.answer(null)} />
        </Dialog>
      )}
    </AskContext>
  );
}
