import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/dates/time';
import {
  createOpenInvite,
  createPair,
  createServerMember,
  matchErrorCode,
} from '../../support/emulator/membershipServer';

describe('createInvite', () => {
  test('returns six characters without O, I, 0 or 1', async () => {
    const { code } = await createOpenInvite();

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  });

  test('sets the expiry 48 hours ahead', async () => {
    const maya = await createServerMember('Maya');
    const nowMs = Date.now();
    maya.dependencies.getNowMs = () => nowMs;

    expect((await maya.createInvite()).expiresAt).toBe(nowMs + 48 * HOUR_MS);
  });

  test('keeps the record for 30 days past the expiry', async () => {
    const { maya } = await createOpenInvite();

    const [invite] = (await maya.readContent()).invites;

    expect(invite.purgeAt).toBe(invite.expiresAt + 30 * DAY_MS);
  });

  test('returns the live code again', async () => {
    const { maya, code } = await createOpenInvite();

    expect((await maya.createInvite()).code).toBe(code);
  });

  test('replaces an expired code', async () => {
    const { maya, code } = await createOpenInvite();
    maya.clock.offsetMs = 48 * HOUR_MS;

    expect((await maya.createInvite()).code).not.toBe(code);
  });

  test('leaves one live code after concurrent regenerations', async () => {
    const { maya } = await createOpenInvite();
    const request = { shouldRegenerateCode: true };

    await Promise.all([maya.createInvite(request), maya.createInvite(request)]);

    expect((await maya.readContent()).invites).toHaveLength(1);
  });

  test('refuses a full list', async () => {
    const { maya } = await createPair();

    await expect(maya.createInvite()).rejects.toMatchObject(matchErrorCode('listFull'));
  });
});

describe('getInvitePreview', () => {
  test('returns only the name of the inviter', async () => {
    const { sam, code } = await createOpenInvite();

    expect(await sam.getInvitePreview(code)).toEqual({ inviterName: 'Maya' });
  });

  test('leaves the code unused', async () => {
    const { maya, sam, code } = await createOpenInvite();

    await sam.getInvitePreview(code);

    expect((await maya.readContent()).invites).toMatchObject([{ code, usedAt: null }]);
  });
});

describe.each(['getInvitePreview', 'joinList'] as const)('%s', (functionName) => {
  test('accepts a code in lower case with separators', async () => {
    const { sam, code } = await createOpenInvite();
    const text = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();

    await expect(sam[functionName](text)).resolves.toBeDefined();
  });

  test('accepts a code in its last minutes', async () => {
    const { sam, code } = await createOpenInvite();
    sam.clock.offsetMs = 48 * HOUR_MS - 2 * MINUTE_MS;

    await expect(sam[functionName](code)).resolves.toBeDefined();
  });

  test.each(['ZZZZZZ', '', 'AB/CD/EF/GH', 'K0MQ4X'])('refuses "%s" as invalid', async (text) => {
    const sam = await createServerMember('Sam');

    await expect(sam[functionName](text)).rejects.toMatchObject(matchErrorCode('inviteInvalid'));
  });

  test('refuses a code that a new one revoked', async () => {
    const { maya, sam, code } = await createOpenInvite();
    await maya.createInvite({ shouldRegenerateCode: true });

    await expect(sam[functionName](code)).rejects.toMatchObject(matchErrorCode('inviteInvalid'));
  });

  test('reports a code as expired after the inviter has replaced it', async () => {
    const { maya, sam, code } = await createOpenInvite();
    maya.clock.offsetMs = sam.clock.offsetMs = 48 * HOUR_MS;
    await maya.createInvite();

    await expect(sam[functionName](code)).rejects.toMatchObject(matchErrorCode('inviteExpired'));
  });

  test('refuses the inviter’s own code', async () => {
    const { maya, code } = await createOpenInvite();

    await expect(maya[functionName](code)).rejects.toMatchObject(matchErrorCode('inviteOwn'));
  });

  test('reports a full list ahead of a used code', async () => {
    const { code } = await createPair();
    const alex = await createServerMember('Alex');

    await expect(alex[functionName](code)).rejects.toMatchObject(matchErrorCode('listFull'));
  });

  test('refuses a used code once the list has room again', async () => {
    const { sam, code } = await createPair();
    await sam.leaveList();

    await expect(sam[functionName](code)).rejects.toMatchObject(matchErrorCode('inviteInvalid'));
  });

  test('refuses a caller who has a partner', async () => {
    const [{ sam }, { code }] = await Promise.all([createPair(), createOpenInvite()]);

    await expect(sam[functionName](code)).rejects.toMatchObject(matchErrorCode('alreadyPaired'));
  });
});
