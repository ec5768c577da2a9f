export type SpeechFailure = 'denied' | 'silent' | 'unsupported' | 'failed';

export type SpeechEvent =
  | { type: 'started' }
  /** Everything heard so far. Later events may change it. */
  | { type: 'words'; text: string }
  | { type: 'ended'; failure?: SpeechFailure };

export interface Listening {
  /** Stops taking sound. The last words and `ended` still come. */
  finish(): void;
  /** Stops at once. No more events come. */
  cancel(): void;
}

/** Recognition on the device alone. An adapter that cannot guarantee that reports no locale. */
export interface SpeechRecognizer {
  /** A locale of the same language as `locale` that is installed on this device, or null. */
  installedLocale(locale: string): Promise<string | null>;
  /** Asks for the microphone, if the system still allows asking. */
  requestMicrophone(): Promise<boolean>;
  listen(locale: string, onEvent: (event: SpeechEvent) => void): Listening;
}
