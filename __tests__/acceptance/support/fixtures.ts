import { test as base, expect } from '@playwright/test';
import { serveProductionPreview } from '../../../dev/previewServer';
import { CleanupStack } from '../../../dev/cleanupStack';
import { createPhone, startTemporaryBackend, type Backend, type Phone } from '../../../dev/stack';
import { createOrganisation } from './organisation';
import { getPreviewDirectory } from './previewDirectory';

/** What Chromium logs for a request or a socket that is attempted without a network. */
export const OFFLINE_CONSOLE_ERROR =
  /ERR_INTERNET_DISCONNECTED|WebSocket is closed before the connection is established/;

/** What Chromium logs for a request that is in flight when its session ends. */
export const REVOKED_REQUEST_CONSOLE_ERROR = /status of 40[13] /;

type Organisation = Awaited<ReturnType<typeof createOrganisation>>;

interface TestFixtures {
  /** Closes what a test starts, when it ends. */
  cleanup: CleanupStack;
  organisation: Organisation;
  /** An operator named Duty Officer. */
  user: Awaited<ReturnType<Organisation['addUser']>>;
  /** A chat-capable vessel named Kittiwake, assigned to `user`. */
  ship: Awaited<ReturnType<Organisation['addShip']>>;
  /** Chromium logs each refused request. Any other console error or warning fails the test. */
  expectedConsoleErrors: RegExp[];
  phone: Phone;
  secondPhone: Phone;
}

interface WorkerFixtures {
  /** The real server on a temporary database, and the production build of the app. */
  stack: Backend & { previewUrl: string };
}

const providePhone = async ({ browser, stack, expectedConsoleErrors }, use) => {
  const phone = await createPhone(browser, stack.previewUrl);
  await use(phone);
  const unexpectedErrors = phone.consoleErrors.filter(
    error => !expectedConsoleErrors.some(pattern => pattern.test(error)),
  );
  await phone.close();
  expect(unexpectedErrors, 'console errors').toEqual([]);
};

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  stack: [
    async ({}, use, { project }) => {
      const cleanup = new CleanupStack();
      try {
        const backend = await startTemporaryBackend(cleanup);
        const preview = await serveProductionPreview(
          getPreviewDirectory(project),
          backend.server.url,
        );
        cleanup.addResource(preview);
        await use({ ...backend, previewUrl: preview.url });
      } finally {
        await cleanup.close();
      }
    },
    { scope: 'worker' },
  ],
  cleanup: async ({ stack }, use) => {
    const cleanup = new CleanupStack();
    await use(cleanup);
    await cleanup.close();
    stack.clock.resetOffset();
  },
  organisation: async ({ stack, cleanup }, use) => use(await createOrganisation(stack, cleanup)),
  user: async ({ organisation }, use) => use(await organisation.addUser()),
  ship: async ({ organisation, user }, use) => use(await organisation.addShip('Kittiwake', [user])),
  expectedConsoleErrors: ({}, use) => use([]),
  phone: providePhone,
  secondPhone: providePhone,
});

export { expect };
