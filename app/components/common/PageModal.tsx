import type { ComponentProps, ReactElement } from 'react';
import { Modal } from 'react-native';
import { Page } from './Page';

type PageModalProps = ComponentProps<typeof Page> & { label: string; onBack: () => void };

/** A page over a map screen, which stays as it is underneath. */
export function PageModal({ label, ...page }: PageModalProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={page.onBack}
    >
      <Page {...page} />
    </Modal>
  );
}
