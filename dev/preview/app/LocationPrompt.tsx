import type { DeviceStore, LocationAccess } from '../../fakes/deviceState';
import { useDeviceState } from '../useDeviceState';

const TITLE = 'Allow “Hallway” to use your location?';
const PERMISSION_OPTIONS: { label: string; locationAccess: LocationAccess }[] = [
  { label: 'Allow while using app', locationAccess: 'granted' },
  { label: 'Allow approximate location', locationAccess: 'approximate' },
  { label: 'Don’t allow', locationAccess: 'denied' },
];

/** Simulates the system's permission dialog. */
export function LocationPrompt({ device }: { device: DeviceStore }) {
  if (!useDeviceState(device).isLocationPromptVisible) {
    return null;
  }
  return (
    <div className="system-scrim">
      <div className="system-dialog" role="alertdialog" aria-label={TITLE}>
        <p>{TITLE}</p>
        {PERMISSION_OPTIONS.map(({ label, locationAccess }) => (
          <button
            key={locationAccess}
            onClick={() => device.setState({ locationAccess, isLocationPromptVisible: false })}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
