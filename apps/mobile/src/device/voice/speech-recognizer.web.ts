import type { SpeechFailure, SpeechRecognizer } from '@jobsite/shared/ports';
import { speechFailureOf } from '@jobsite/shared/search';

/** The Web Speech API's recognizer. One with `available` honours `processLocally`; an older one uses a server. */
interface BrowserRecognition {
  lang: string;
  processLocally: boolean;
  interimResults: boolean;
  onstart: (() => void) | null;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

const browser = globalThis as unknown as {
  SpeechRecognition: {
    new (): BrowserRecognition;
    available?(options: { langs: string[]; processLocally: true }): Promise<string>;
  };
};

export const speechRecognizer: SpeechRecognizer = {
  async installedLocale(locale) {
    const { language, region } = new Intl.Locale(locale).maximize();
    const lang = `${language}-${region}`;
    const state = await browser.SpeechRecognition?.available?.({ langs: [lang], processLocally: true });
    return state === 'available' ? lang : null;
  },

  // The browser asks when listening starts, and reports a refusal as an error.
  requestMicrophone: async () => true,

  listen(lang, onEvent) {
    let failure: SpeechFailure | undefined;
    const recognition = Object.assign(new browser.SpeechRecognition(), {
      lang,
      processLocally: true,
      interimResults: true,
    });
    recognition.onstart = () => onEvent({ type: 'started' });
    recognition.onresult = ({ results }) =>
      onEvent({ type: 'words', text: Array.from(results, (result) => result[0].transcript).join('') });
    recognition.onerror = ({ error }) => (failure = speechFailureOf(error));
    recognition.onend = () => onEvent({ type: 'ended', failure });
    recognition.start();
    return {
      finish: () => recognition.stop(),
      cancel() {
        Object.assign(recognition, { onstart: null, onresult: null, onerror: null, onend: null }).abort();
      },
    };
  },
};
