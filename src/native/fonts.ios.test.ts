import { existsSync, readFileSync } from 'node:fs';

import { TEXT_STYLES } from '../theme/typography';

const FONT_FILES = [
  ...new Set(Object.values(TEXT_STYLES).map((style) => `${style.fontFamily}.ttf`)),
];

// iOS falls back to the system font silently when any of these is missing.
describe.each(FONT_FILES)('%s', (fontFile) => {
  it('exists in assets/fonts', () => {
    expect(existsSync(`assets/fonts/${fontFile}`)).toBe(true);
  });

  it('is a resource of the Xcode target', () => {
    const project = readFileSync('ios/Hallway.xcodeproj/project.pbxproj', 'utf8');

    expect(project).toContain(`${fontFile} in Resources`);
  });

  it('is listed in Info.plist', () => {
    expect(readFileSync('ios/Hallway/Info.plist', 'utf8')).toContain(
      `<string>${fontFile}</string>`,
    );
  });
});
