import { useCallback, useEffect, useRef, useState } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useServices } from "./useServices";

const LEVEL_ANIMATION_MS = 120;

/**
 * Turns speech into text for `onTranscript`. A recording ends, with no result, as soon as
 * `isEnabled` is false. `problem` is "denied", "noSpeech", "failed" or null.
 */
export const useSpeechRecognition = ({ isEnabled, onTranscript }) => {
  const { speech } = useServices();
  const level = useSharedValue(0);
  const [isRecording, setIsRecording] = useState(false);
  const [partialText, setPartialText] = useState("");
  const [problem, setProblem] = useState(null);
  // An attempt begins before its recognition does, because the permission prompt comes first.
  const attemptRef = useRef(null);

  const runAttempt = async (attempt) => {
    if (!(await speech.requestPermission())) {
      setProblem("denied");
      return;
    }
    if (attempt.isCancelled) {
      return;
    }
    attempt.recognition = speech.startRecognition({
      onLevel: (value) =>
        level.set(withTiming(value, { duration: LEVEL_ANIMATION_MS })),
      onPartialText: setPartialText,
    });
    setIsRecording(true);
    const text = await attempt.recognition.transcript;
    if (text) {
      onTranscript(text);
    } else if (!attempt.isCancelled) {
      setProblem("noSpeech");
    }
  };

  const start = async () => {
    if (attemptRef.current) {
      return;
    }
    attemptRef.current = { isCancelled: false, recognition: null };
    setProblem(null);
    setPartialText("");
    try {
      await runAttempt(attemptRef.current);
    } catch {
      setProblem("failed");
    } finally {
      attemptRef.current = null;
      setIsRecording(false);
    }
  };

  const cancel = useCallback(() => {
    if (attemptRef.current) {
      attemptRef.current.isCancelled = true;
      attemptRef.current.recognition?.cancel();
    }
  }, []);

  const stop = () => {
    const recognition = attemptRef.current?.recognition;
    return recognition ? recognition.stop() : cancel();
  };

  useEffect(() => (isEnabled ? cancel : undefined), [cancel, isEnabled]);

  return {
    isRecording,
    level,
    partialText,
    problem,
    start,
    stop,
    cancel,
    clearProblem: () => setProblem(null),
  };
};
