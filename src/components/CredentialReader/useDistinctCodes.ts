import { useRef } from 'react';

/** A code that the camera has not reported for this long has left the frame. */
const ABSENCE_THRESHOLD_MS = 2_000;

/** Returns a handler for camera detections that calls `onCode` once per appearance of a code. */
export function useDistinctCodes(onCode: (value: string) => void, isPaused: boolean) {
  const lastDetectionTimesRef = useRef(new Map<string, number>());

  return function handleDetection(value: string) {
    const now = Date.now();
    const lastDetectionTimes = lastDetectionTimesRef.current;
    for (const [code, detectedAt] of lastDetectionTimes) {
      if (now - detectedAt >= ABSENCE_THRESHOLD_MS) lastDetectionTimes.delete(code);
    }
    const isNew = !lastDetectionTimes.has(value);
    // A new code stays unrecorded during a pause, so that it is handled afterwards.
    if (isNew && isPaused) return;
    lastDetectionTimes.set(value, now);
    if (isNew) onCode(value);
  };
}
