import { REFERENCE_FULL_SCALE_DB } from '@jobsite/shared/noise';
import type { MicLevel } from '@jobsite/shared/ports';
import { closeMedia, mediaProblem } from './media.web';

const BLOCK_LENGTH = 4096;

async function openMicrophone(): Promise<MediaStream> {
  // Each of these would change the level that is being measured.
  return navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, noiseSuppression: false, echoCancellation: false },
  });
}

export const micLevel: MicLevel = {
  fullScaleDb: REFERENCE_FULL_SCALE_DB,

  ask: () => openMicrophone().then((stream) => (closeMedia(stream), null), mediaProblem),

  listen(onBlock, onProblem) {
    let listening = true;
    const context = new AudioContext();
    // An audio worklet would need a script file of its own, for no gain at ten blocks a second.
    const tap = context.createScriptProcessor(BLOCK_LENGTH, 1, 1);
    tap.onaudioprocess = ({ inputBuffer }) =>
      onBlock({ samples: inputBuffer.getChannelData(0), sampleRate: inputBuffer.sampleRate });
    const opened = openMicrophone();
    opened
      .then((stream) => listening && context.createMediaStreamSource(stream).connect(tap).connect(context.destination))
      .catch((error) => listening && onProblem(mediaProblem(error)));
    return () => {
      listening = false;
      tap.onaudioprocess = null;
      void context.close();
      opened.then(closeMedia, () => undefined);
    };
  },
};
