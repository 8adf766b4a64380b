import { showToast } from '@/src/store/toast';

/** Calls `share`. On a failure, a toast names `subject`, such as `picture`, and offers Retry. */
export async function shareWithRetry(subject: string, share: () => Promise<void>): Promise<void> {
  try {
    await share();
  } catch {
    showToast(`Couldn’t share the ${subject}`, {
      tone: 'error',
      action: { label: 'Retry', onPress: () => shareWithRetry(subject, share) },
    });
  }
}
