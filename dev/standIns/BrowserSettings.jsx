import { create } from 'zustand';
import { Button, Card, Sheet, SwitchRow } from '../../src/components';
import { getPermission, setPermission } from './permissions';

const PERMISSION_TITLES = { photo: 'Photos', push: 'Notifications' };

const useSettingsStore = create(() => ({ isOpen: false }));

export const openSettings = async () => useSettingsStore.setState({ isOpen: true });

function closeSettings() {
  useSettingsStore.setState({ isOpen: false });
  // AppState reports this as a return to the foreground, as it would after the phone's Settings.
  document.dispatchEvent(new Event('visibilitychange'));
}

function togglePermission(name, isOn) {
  setPermission(name, isOn ? 'granted' : 'denied');
  useSettingsStore.setState({ [name]: isOn });
}

/** Stands in for the app's page in the phone's Settings. */
export function BrowserSettings() {
  const { isOpen } = useSettingsStore();
  if (!isOpen) return null;
  return (
    <Sheet isVisible title="Phone settings" subtitle="Browser preview" onDismiss={closeSettings}>
      <Card isList>
        {Object.entries(PERMISSION_TITLES).map(([name, title], index) => (
          <SwitchRow
            key={name}
            title={title}
            hasDivider={index > 0}
            isOn={getPermission(name) === 'granted'}
            onChange={(isOn) => togglePermission(name, isOn)}
          />
        ))}
      </Card>
      <Button label="Done" onPress={closeSettings} />
    </Sheet>
  );
}
