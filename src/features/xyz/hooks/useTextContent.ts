import { useMemo } from 'react';

import { completeContent, parseText, type ReadResult } from '@/src/chemistry/formats';
import { useEngineTask, type TaskState } from '@/src/context/useEngineTask';

/** Reads `text` at once when it has coordinates, and through the engine when it must be built. */
export function useTextContent(text: string): TaskState<ReadResult> {
  const parsed = useMemo(() => (text.trim() === '' ? null : parseText(text)), [text]);
  const build = useEngineTask(
    'buildMolecule',
    parsed && 'notation' in parsed ? parsed.notation : null
  );

  return useMemo(() => {
    if (parsed === null) {
      return { status: 'idle' };
    }
    if (!('notation' in parsed)) {
      return { status: 'succeeded', result: parsed };
    }
    return build.status === 'succeeded'
      ? { status: 'succeeded', result: completeContent(parsed, build.result) }
      : build;
  }, [parsed, build]);
}
