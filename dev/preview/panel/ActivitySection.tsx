import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { Section, TextForm } from './controls';

export function ActivitySection({ device }: { device: FakeDevice }) {
  const { openedUrls, sharedContents, clipboardText } = useDeviceState(device);
  const entries = [
    { label: 'Last opened', text: openedUrls.at(-1) },
    { label: 'Last shared', text: sharedContents.at(-1)?.message },
    { label: 'Last copied', text: clipboardText },
  ];
  return (
    <Section title="Links and sharing">
      <TextForm
        label="Link to the app"
        defaultValue="hallway://"
        pattern="hallway://.*"
        action="Open"
        onSubmit={device.services.links.emitUrl}
      />
      {entries.map(({ label, text }) => (
        <label key={label}>
          {label}
          <output>{text ?? 'Nothing yet'}</output>
        </label>
      ))}
    </Section>
  );
}
