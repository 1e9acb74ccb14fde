import { useEffect, useRef, useState } from 'react';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { DEVICE_READY_MESSAGE, getAppPagePath } from '../appPage';
import { ActivitySection } from './ActivitySection';
import { ClockSection } from './ClockSection';
import { Choices, Section } from './controls';
import { LocationSection } from './LocationSection';
import { NetworkSection } from './NetworkSection';
import { SignInSection } from './SignInSection';
import { TextSizeChoices } from './TextSizeChoices';

const SCREEN_SIZES = [
  { label: '390 × 844', value: 'regular' },
  { label: '320 × 640', value: 'small' },
];
const COLOR_SCHEMES = [
  { label: 'Light', value: 'light' },
  { label: 'Dark', value: 'dark' },
];

/** The device of the app page in the iframe. Each restart creates a new one. */
function useFramedDevice(): FakeDevice | undefined {
  const [device, setDevice] = useState<FakeDevice>();
  useEffect(() => {
    const handleMessage = ({ data, source }: MessageEvent) => {
      if (data === DEVICE_READY_MESSAGE) {
        setDevice((source as Window).fakeDevice);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);
  return device;
}

/** The iframe is the app's window, so modals, toasts and window dimensions stay in the phone. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const device = useFramedDevice();
  const [screenSize, setScreenSize] = useState('regular');
  const [colorScheme, setColorScheme] = useState('light');

  const restartApp = () => frameRef.current?.contentWindow?.location.reload();
  const eraseDevice = () => {
    localStorage.clear();
    restartApp();
  };

  return (
    <main>
      <div className={`phone ${screenSize}`}>
        <iframe ref={frameRef} title="Hallway" style={{ colorScheme }} src={getAppPagePath()} />
      </div>
      <aside>
        <h1>Hallway preview</h1>
        <SignInSection />
        {device && (
          <>
            <LocationSection device={device} />
            <NetworkSection device={device} />
            <ClockSection device={device} />
            <ActivitySection device={device} />
          </>
        )}
        <Section title="Phone">
          <Choices
            label="Screen"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
          <Choices
            label="System appearance"
            options={COLOR_SCHEMES}
            value={colorScheme}
            onChange={setColorScheme}
          />
          {device && <TextSizeChoices device={device} />}
          <div className="row">
            <button onClick={restartApp}>Restart app</button>
            <button onClick={eraseDevice}>Erase phone</button>
          </div>
        </Section>
      </aside>
    </main>
  );
}
