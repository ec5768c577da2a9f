import { speechRecognizer } from './speech-recognizer';

export const voiceDevices = { speechRecognizer };
