import { useEffect, useState } from "react";
import { inSlices } from "@/services/inSlices";

/**
 * Runs long work after the frame and between frames, so that touches are never kept waiting. While it
 * runs again, the last answer stays on show only if it was for the same `subject`.
 */
export function useGradually<Input, Answer>(
  work: (input: Input) => Generator<void, Answer>,
  input: Input | null,
  subject: string,
): Answer | null {
  const [done, setDone] = useState<{ subject: string; answer: Answer } | null>(null);

  useEffect(() => {
    if (input === null) return;
    let wanted = true;
    function* whileWanted(steps: Generator<void, Answer>): Generator<void, void> {
      while (wanted) {
        const step = steps.next();
        if (step.done) return setDone({ subject, answer: step.value });
        yield;
      }
    }
    const timer = setTimeout(() => void inSlices(whileWanted(work(input))));
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [work, input, subject]);

  return done?.subject === subject ? done.answer : null;
}
