import type { Page } from '@playwright/test';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** Emulates system bars, whose sizes the page reads from `env(safe-area-inset-*)`. */
export async function setSafeAreaInsets(page: Page, insets: Partial<EdgeInsets>): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
