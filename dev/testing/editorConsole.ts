import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Renders the app as an editor, and opens the editor console on `tab`. */
export async function renderEditorConsole(
  tab: 'Exhibitions' | 'Artists' | 'Halls' | 'Districts',
  seed?: RenderOptions['seed'],
) {
  const app = await renderApp({ signedInAs: { isEditor: true }, seed });
  const pressControl = async (role: string, name: string | RegExp) =>
    app.user.press(await screen.findByRole(role, { name }));
  const pressButton = (name: string | RegExp) => pressControl('button', name);

  await pressControl('tab', 'Account');
  await pressButton('Editor console');
  await pressControl('tab', tab);

  return {
    ...app,
    pressControl,
    pressButton,
    /** Replaces the text of the field labeled `label`. */
    enterText: async (label: string, text: string) =>
      app.user.paste(await screen.findByLabelText(label), text),
  };
}
