import { createSoundAdapter } from './sound';

const mockCalls: string[] = [];

jest.mock(
  'react-native-sound',
  () =>
    class {
      static MAIN_BUNDLE = 'bundle';
      path: string;

      static setCategory(category: string, mixWithOthers: boolean) {
        mockCalls.push(`setCategory ${category} mixWithOthers=${mixWithOthers}`);
      }

      constructor(fileName: string, basePath: string) {
        this.path = `${basePath}/${fileName}`;
        mockCalls.push(`load ${this.path}`);
      }

      stop(onStopped: () => void) {
        mockCalls.push(`stop ${this.path}`);
        onStopped();
      }

      play() {
        mockCalls.push(`play ${this.path}`);
      }
    },
);

beforeEach(() => {
  mockCalls.length = 0;
});

test('sets the audio category before it loads the sounds', () => {
  createSoundAdapter();

  expect(mockCalls).toEqual([
    'setCategory Playback mixWithOthers=true',
    'load bundle/scan_success.wav',
    'load bundle/scan_failure.wav',
  ]);
});

test('stops a sound before it plays it', () => {
  const adapter = createSoundAdapter();

  adapter.playSound('scan_failure');

  expect(mockCalls.slice(-2)).toEqual([
    'stop bundle/scan_failure.wav',
    'play bundle/scan_failure.wav',
  ]);
});
