import { REFERENCE_FULL_SCALE_DB } from '@jobsite/shared/noise';
import type { MicLevel } from '@jobsite/shared/ports';
import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

export const micLevel: MicLevel = {
  fullScaleDb: REFERENCE_FULL_SCALE_DB,

  async ask() {
    const allowed =
      (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
    return allowed ? null : 'denied';
  },

  listen(onBlock, onProblem) {
    let listening = true;
    // The stream behind useAudioStream: samples in memory, and no file.
    const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onBlock({ samples: new Float32Array(data), sampleRate }),
    );
    const started = stream.start().catch(() => listening && onProblem('silent'));
    return () => {
      listening = false;
      subscription.remove();
      // A stop that came before the start had finished would be ignored, and leave the microphone open.
      void started.then(() => {
        stream.stop();
        stream.release();
      });
    };
  },
};
