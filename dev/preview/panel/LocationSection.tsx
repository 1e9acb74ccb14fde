import type { DeviceStore, LocationAccess } from '../../fakes/deviceState';
import { useDeviceState } from '../useDeviceState';
import { Choices, Section, TextForm } from './controls';

const PRESETS = [
  { label: 'Samcheong', value: '37.5796, 126.981' },
  { label: 'Hannam', value: '37.537, 127.0005' },
  { label: 'Seongsu', value: '37.544, 127.054' },
  { label: 'Chelsea', value: '40.748, -74.0045' },
  { label: 'Nothing nearby', value: '37.5563, 126.9236' },
];
const ACCESS_OPTIONS: { label: string; value: LocationAccess }[] = [
  { label: 'Not asked', value: 'notAsked' },
  { label: 'Granted', value: 'granted' },
  { label: 'Approximate', value: 'approximate' },
  { label: 'Denied', value: 'denied' },
  { label: 'Timed out', value: 'timedOut' },
];
const COORDINATES_PATTERN = String.raw`-?[0-8]?\d(\.\d+)?, *-?(1[0-7]\d|\d{1,2})(\.\d+)?`;

export function LocationSection({ device }: { device: DeviceStore }) {
  const { coordinates, locationAccess } = useDeviceState(device);
  const coordinatesText = `${coordinates.lat}, ${coordinates.lng}`;
  const setCoordinates = (text: string) => {
    const [lat, lng] = text.split(',');
    device.setState({ coordinates: { lat: Number(lat), lng: Number(lng) } });
  };
  return (
    <Section title="Location">
      <Choices
        label="Position"
        options={PRESETS}
        value={coordinatesText}
        onChange={setCoordinates}
      />
      <TextForm
        label="Latitude, longitude"
        defaultValue={coordinatesText}
        pattern={COORDINATES_PATTERN}
        action="Move"
        onSubmit={setCoordinates}
      />
      <Choices
        label="Permission"
        options={ACCESS_OPTIONS}
        value={locationAccess}
        onChange={(value) => device.setState({ locationAccess: value })}
      />
    </Section>
  );
}
