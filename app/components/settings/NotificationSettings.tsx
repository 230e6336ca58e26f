import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useStore } from 'zustand';
import { useAsk } from '../../contexts/AskContext';
import { useServices } from '../../contexts/ServicesContext';
import { reportUnexpected } from '../../services/errors';
import { openSystemSettings } from '../../services/systemSettings';
import type { NotifyPermission } from '../../stores/notificationsStore';
import { Row } from '../common/Row';
import { switchLook } from './switchLook';

const PERMISSION_REMARKS: Record<NotifyPermission, string> = {
  granted: 'One for each update to a received map',
  undetermined: 'One for each update to a received map',
  denied: 'Blocked in the system settings. Updates still arrive in the app.',
  unavailable: 'Not available in this browser. Updates still arrive in the app.',
};

export function NotificationSettings(): ReactElement {
  const { notifications } = useServices();
  const ask = useAsk();
  const { enabled, permission } = useStore(notifications.store);

  const openPermissions = async (): Promise<void> => {
    if (await openSystemSettings()) return;
    await ask({
      title: 'Permissions in a browser',
      message: 'Select the icon beside this page’s address, then change Notifications or Location.',
      choices: [],
      cancel: 'OK',
    });
  };

  return (
    <>
      <Row icon="notifications" title="Notifications" subtitle={PERMISSION_REMARKS[permission]}>
        <Switch
          // A phone's Switch hands `aria-label` to native code, which does not read it.
          accessibilityLabel="Notifications"
          value={enabled}
          {...switchLook}
          onValueChange={(isOn) => void notifications.setEnabled(isOn).catch(reportUnexpected)}
        />
      </Row>
      <Row
        icon="tune"
        title="System permission settings"
        subtitle="Notifications and location"
        onPress={() => void openPermissions()}
      />
    </>
  );
}
