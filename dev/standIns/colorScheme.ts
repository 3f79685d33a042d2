import { Appearance } from 'react-native';

import { createEmitter } from '../emitter';

/**
 * Delivers a color scheme change to every listener at once, as a phone does. In Chromium, a render between two
 * listeners of the media query drops the event for the later ones.
 */
export function installColorScheme(): void {
  const changes = createEmitter<Appearance.AppearancePreferences>();
  let colorScheme = Appearance.getColorScheme();
  Appearance.addChangeListener((preferences) => {
    colorScheme = preferences.colorScheme;
    changes.emit(preferences);
  });

  Object.assign(Appearance, {
    getColorScheme: () => colorScheme,
    addChangeListener: (listener: typeof changes.emit) => ({ remove: changes.addListener(listener) }),
  });
}
