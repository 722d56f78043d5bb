import Sound from 'react-native-sound';
import type { SoundAdapter, SoundName } from '../types';

const MIX_WITH_OTHERS = true;

/** Loads from res/raw on Android and from the app bundle on iOS. */
function loadSound(name: SoundName): Sound {
  return new Sound(`${name}.wav`, Sound.MAIN_BUNDLE);
}

export function createSoundAdapter(): SoundAdapter {
  // Mixing leaves the store's music playing. Android reads the category while loading, so it is
  // set first. For iOS, AppDelegate.swift sets the same category.
  Sound.setCategory('Playback', MIX_WITH_OTHERS);
  const sounds: Record<SoundName, Sound> = {
    scan_success: loadSound('scan_success'),
    scan_failure: loadSound('scan_failure'),
  };

  return {
    playSound(name) {
      const sound = sounds[name];
      // Android ignores play() during playback, which would silence the second of two quick scans.
      sound.stop(() => sound.play());
    },
  };
}
