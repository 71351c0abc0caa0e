import { purgeExpiredData } from '../../src/purge/job.js';
import { refreshResponseSchema } from '../../src/auth/schemas.js';
import { DAY_MS } from '../../src/time.js';
import { startServerWithClient } from './testServer.js';

/** A signed-in client, with functions that advance time and keep its access token valid. */
export async function startPurgeScenario(...parameters: Parameters<typeof startServerWithClient>) {
  const { server, client } = await startServerWithClient(...parameters);

  async function advanceDays(dayCount: number): Promise<void> {
    server.clock.advance(dayCount * DAY_MS);
    Object.assign(client.session, refreshResponseSchema.parse((await client.refresh()).body));
  }

  async function purgeAfterDays(dayCount: number): Promise<void> {
    await advanceDays(dayCount);
    const { failedAccountCount } = await purgeExpiredData(server);
    if (failedAccountCount > 0) throw new Error(`The purge failed: ${server.logLines.join('')}`);
  }

  return { server, client, advanceDays, purgeAfterDays };
}
