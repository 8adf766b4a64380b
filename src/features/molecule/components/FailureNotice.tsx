import { Notice } from '@/src/components/ui/Notice';

import type { Failure } from '../hooks/useExperiment';

export function FailureNotice({ message, retry }: Failure) {
  return (
    <Notice
      tone={retry ? 'error' : 'warning'}
      title="No result"
      message={message}
      actions={retry && [{ label: 'Try again', onPress: retry }]}
    />
  );
}
