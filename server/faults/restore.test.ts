import { expect, onTestFinished, test } from 'vitest';
import { movePoint, outcome, signIn, succeeded } from '../testing/client.ts';
import { Follower } from '../testing/follower.ts';
import { DATABASES } from '../testing/storage.ts';
import { FAULT_TEST, ROUNDS, serverForTest, storageForTest } from '../testing/suite.ts';

test.each(DATABASES)(
  'after %s is restored from an older backup, uploads still arrive',
  FAULT_TEST,
  async (kind) => {
    const storage = await storageForTest(kind);
    const server = await serverForTest(storage.env);

    for (let round = 0; round < ROUNDS; round++) {
      const followers: Follower[] = [];
      const stopAll = () => followers.forEach((follower) => follower.stop());
      onTestFinished(stopAll);
      async function follow(code: string) {
        const follower = new Follower(await signIn(server.url), code);
        followers.push(follower);
        await expect.poll(() => follower.joined).toBe(true);
        return follower;
      }

      const maker = await signIn(server.url);
      const old = await maker.share();
      const early = await follow(old.code);
      await server.stop();
      await storage.backUp();
      await server.restart();

      const late = await follow(old.code);
      for (let count = 0; count < 3; count++) await maker.upload(old.id);
      const newcomer = await signIn(server.url);
      const young = await newcomer.share();
      const stranded = await follow(young.code);
      await expect.poll(() => [early.held?.version, late.held?.version]).toEqual([4, 4]);

      await server.stop();
      await storage.restore();
      await server.restart();

      await expect.poll(() => early.joined && late.joined).toBe(true);
      const payload = movePoint(old.payload);
      expect(succeeded(await maker.upload(old.id, { payload, known_version: 4 }))).toMatchObject({
        code: old.code,
        version: 5,
      });
      for (const follower of [early, late])
        await expect.poll(() => follower.held).toMatchObject({ version: 5, payload });

      // The map that is newer than the backup is unknown, not removed, and its next upload has a new code.
      expect(outcome(await newcomer.upload(young.id))).toBe('401 unauthorized');
      await newcomer.signIn();
      const again = succeeded(await newcomer.upload(young.id, { known_version: 1 }));
      expect(again.version).toBe(2);
      expect(again.code).not.toBe(young.code);
      expect(outcome(await maker.download(young.code))).toBe('404 code_not_found');
      expect(stranded).toMatchObject({ removed: false, held: { payload: young.payload } });
      stopAll();
    }
  },
);
