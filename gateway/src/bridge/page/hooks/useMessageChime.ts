import { SECOND_MS } from '@headland/contract';
import { useEffect, useState } from 'preact/hooks';

const REPEAT_INTERVAL_MS = 20 * SECOND_MS;
const TONE_FREQUENCIES_HZ = [660, 880];
const TONE_DURATION_S = 0.35;

const playChime = (audio: AudioContext): void => {
  // Tones scheduled on a suspended context would all sound at once when it resumes.
  if (audio.state !== 'running') {
    return;
  }
  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = audio.currentTime + index * TONE_DURATION_S;
    const oscillator = new OscillatorNode(audio, { frequency });
    const envelope = new GainNode(audio);
    envelope.gain.setValueAtTime(0.6, startTime);
    envelope.gain.exponentialRampToValueAtTime(0.01, startTime + TONE_DURATION_S);
    oscillator.connect(envelope).connect(audio.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + TONE_DURATION_S);
  });
};

/** Chimes for each new message, and again until all are read. */
export const useMessageChime = (unreadCount: number) => {
  const [audio, setAudio] = useState<AudioContext | null>(null);
  const [isSoundBlocked, setIsSoundBlocked] = useState(false);

  useEffect(() => {
    const context = new AudioContext();
    const updateBlocked = () => setIsSoundBlocked(context.state !== 'running');
    // Browsers allow sound only after a gesture on the page.
    const resumeAudio = () => void context.resume();
    context.addEventListener('statechange', updateBlocked);
    document.addEventListener('click', resumeAudio);
    updateBlocked();
    setAudio(context);
    return () => {
      document.removeEventListener('click', resumeAudio);
      void context.close();
    };
  }, []);

  useEffect(() => {
    if (!audio || isSoundBlocked || unreadCount === 0) {
      return undefined;
    }
    playChime(audio);
    const timer = setInterval(() => playChime(audio), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [audio, isSoundBlocked, unreadCount]);

  const testSound = () => void audio?.resume().then(() => playChime(audio));
  return { isSoundBlocked, testSound };
};
