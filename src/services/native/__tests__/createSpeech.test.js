import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { createSpeech } from '../createSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ANDROID_MAX_LENGTH = 4000;
const LONG_TEXT = 'Breathe in slowly through your nose. '.repeat(250);

const listSpokenChunks = () => speak.mock.calls.map(([chunk]) => chunk);
const getSpeakOptions = callIndex => speak.mock.calls[callIndex][1];

function startSpeech(text) {
  const speech = createSpeech();
  const onFinish = jest.fn();
  speech.speakText(text, { rate: 0.9, onFinish });
  return { speech, onFinish };
}

function finishAllChunks() {
  for (let callIndex = 0; callIndex < speak.mock.calls.length; callIndex++) {
    getSpeakOptions(callIndex).onDone();
  }
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 'en'],
  ['ios', 'en-US'],
])('passes the rate and the language on %s', (platform, language) => {
  jest.replaceProperty(Platform, 'OS', platform);

  startSpeech('Hello');

  expect(speak).toHaveBeenCalledWith(
    'Hello',
    expect.objectContaining({ language, rate: 0.9 }),
  );
});

test.each([
  ['sentences', LONG_TEXT],
  ['a text without punctuation', 'word '.repeat(2000)],
])('speaks all of %s in chunks that Android accepts', (description, text) => {
  startSpeech(text);
  finishAllChunks();

  expect(listSpokenChunks().join('')).toBe(text);
  expect(
    listSpokenChunks().filter(chunk => chunk.length >= ANDROID_MAX_LENGTH),
  ).toEqual([]);
});

test('ends a chunk at the end of a sentence', () => {
  startSpeech(LONG_TEXT);

  expect(listSpokenChunks()[0]).toMatch(/nose\. $/);
});

test('calls onFinish once for a text of several chunks', () => {
  const { onFinish } = startSpeech(LONG_TEXT);

  finishAllChunks();

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('calls onFinish on an error', () => {
  const { onFinish } = startSpeech(LONG_TEXT);

  getSpeakOptions(0).onError(new Error('no speech engine'));

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('speaks no further chunk after stopSpeech', () => {
  const { speech } = startSpeech(LONG_TEXT);

  speech.stopSpeech();
  finishAllChunks();

  expect(speak).toHaveBeenCalledTimes(1);
});

test('does not call onFinish of a replaced utterance', () => {
  const { speech, onFinish } = startSpeech('First');

  speech.speakText('Second', { rate: 0.9 });
  finishAllChunks();

  expect(onFinish).not.toHaveBeenCalled();
});

test('stops an utterance that starts after stopSpeech', () => {
  startSpeech('Hello').speech.stopSpeech();
  stop.mockClear();

  getSpeakOptions(0).onStart();

  expect(stop).toHaveBeenCalledTimes(1);
});
