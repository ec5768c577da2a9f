export * from './ar-session';
export * from './camera-permission';
export * from './listeners';
export * from './microphone';
export * from './motion-source';
export * from './speech-recognizer';
export * from './storage';
export * from './torch';
