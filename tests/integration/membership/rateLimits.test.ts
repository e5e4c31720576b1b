import { randomUUID } from 'node:crypto';

import { consumeRateLimits, type RateLimit } from '../../../functions/src/rateLimiter';
import { MINUTE_MS } from '../../../src/domain/dates/time';
import { getServerErrorCode } from '../../../src/domain/serverError';
import {
  createOpenInvite,
  createServerMember,
  firestore,
  matchErrorCode,
  type ServerMember,
} from '../../support/emulator/membershipServer';

const RATE_LIMITED = matchErrorCode('rateLimited');
const UNKNOWN_CODE = 'ZZZZZZ';

describe('consumeRateLimits', () => {
  const startMs = Date.now();

  function createLimit(maxCount: number): RateLimit {
    return { key: randomUUID(), maxCount, windowMs: MINUTE_MS };
  }

  function consumeAt(elapsedMs: number, ...limits: RateLimit[]) {
    return consumeRateLimits({ firestore, getNowMs: () => startMs + elapsedMs }, limits);
  }

  test('reports when the oldest attempt leaves the window', async () => {
    const limit = createLimit(2);
    await consumeAt(0, limit);
    await consumeAt(10_000, limit);

    await expect(consumeAt(45_000, limit)).rejects.toMatchObject({
      details: { code: 'rateLimited', retryAfterMs: 15_000 },
    });
  });

  test('accepts an attempt once the window has passed', async () => {
    const limit = createLimit(1);
    await consumeAt(0, limit);

    await expect(consumeAt(MINUTE_MS, limit)).resolves.toBeDefined();
  });

  test('counts a refused attempt against no limit', async () => {
    const [exhaustedLimit, otherLimit] = [createLimit(1), createLimit(1)];
    await consumeAt(0, exhaustedLimit);
    await expect(consumeAt(0, otherLimit, exhaustedLimit)).rejects.toMatchObject(RATE_LIMITED);

    await expect(consumeAt(0, otherLimit)).resolves.toBeDefined();
  });

  test('stores a purge time without the key', async () => {
    const limit = createLimit(1);

    await consumeAt(1234, limit);

    const query = firestore.collection('rateLimits').where('purgeAt', '==', startMs + 61_234);
    const { docs } = await query.get();
    expect(docs).toHaveLength(1);
    expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toContain(limit.key);
  });
});

describe('failed codes', () => {
  async function failCodes(member: ServerMember, attemptCount: number) {
    for (let index = 0; index < attemptCount; index++) {
      const request = member.getInvitePreview(UNKNOWN_CODE);
      await expect(request).rejects.toMatchObject(matchErrorCode('inviteInvalid'));
    }
  }

  test('block a member’s valid code after ten', async () => {
    const { sam, code } = await createOpenInvite();
    await failCodes(sam, 10);

    await expect(sam.joinList(code)).rejects.toMatchObject(RATE_LIMITED);
  });

  test('stop counting after 15 minutes', async () => {
    const { maya, sam, code } = await createOpenInvite();
    await failCodes(sam, 10);
    sam.clock.offsetMs = 15 * MINUTE_MS;

    expect((await sam.joinList(code)).listId).toBe(maya.firstListId);
  });

  test('exclude a successful preview', async () => {
    const { maya, sam, code } = await createOpenInvite();
    await failCodes(sam, 9);
    await sam.getInvitePreview(code);

    expect((await sam.joinList(code)).listId).toBe(maya.firstListId);
  });

  test('block a new member at the same address after thirty', async () => {
    const clientAddress = randomUUID();
    for (const name of ['Alex', 'Noor', 'Kai']) {
      await failCodes(await createServerMember(name, { clientAddress }), 10);
    }
    const sam = await createServerMember('Sam', { clientAddress });

    await expect(sam.joinList(UNKNOWN_CODE)).rejects.toMatchObject(RATE_LIMITED);
  });

  test('stay within the limit when they arrive together', async () => {
    const sam = await createServerMember('Sam');
    await failCodes(sam, 8);

    const errorCodes = await Promise.all(
      Array.from({ length: 4 }, () => sam.joinList(UNKNOWN_CODE).catch(getServerErrorCode)),
    );

    const expectedCodes = ['inviteInvalid', 'inviteInvalid', 'rateLimited', 'rateLimited'];
    expect(errorCodes.toSorted()).toEqual(expectedCodes);
  });
});
