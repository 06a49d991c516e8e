import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  accountErrors,
  type BodyOf,
  type Confirmation,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { LessThanOrEqual, MoreThan, Repository } from 'typeorm';
import { AttemptLimiter } from '../attempts/attempt-limiter.ts';
import { Clock } from '../clock/clock.ts';
import { Jobs } from '../jobs/jobs.ts';
import { Outbox } from '../mail/outbox.ts';
import { fingerprint, randomCode, randomSecret } from '../secrets/secrets.ts';
import { Settings } from '../settings/settings.ts';
import { ChallengeEntity } from './challenge.entity.ts';
import { hashPassword } from './passwords.ts';
import { signInMail } from './sign-in-mail.ts';
import { UserEntity } from './user.entity.ts';

const LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE;
const TRIES_A_CODE = 5;

interface Proof {
  challenge: ChallengeEntity;
  /** True for a typed code: only whoever asked for it has its challenge's id. */
  isByRequester: boolean;
}

/** Proves that someone can read the mail of an address. */
@Injectable()
export class Challenges implements OnModuleInit {
  constructor(
    @InjectRepository(ChallengeEntity)
    private readonly challenges: Repository<ChallengeEntity>,
    private readonly limiter: AttemptLimiter,
    private readonly outbox: Outbox,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'forget-challenges',
      everyMs: LIFETIME_MS,
      run: () =>
        this.challenges.delete({
          expiresAt: LessThanOrEqual(this.clock.now()),
        }),
    });
  }

  /** Answers alike whether or not the address has an account. */
  async start(
    request: BodyOf<'requestMagicLink'> & { password?: string },
    ip: string,
  ): Promise<{ challengeId: string }> {
    const { email, password, locale = 'en' } = request;
    await this.limiter.spend([
      ['signInMailsByNetwork', ip],
      ['signInMailsByAddress', email],
    ]);
    const code = randomCode('0123456789', SIGN_IN_CODE_LENGTH);
    const linkSecret = randomSecret();
    const challenge = this.challenges.create({
      email,
      locale,
      passwordHash: password ? await hashPassword(password) : null,
      codeHash: fingerprint(code),
      linkHash: fingerprint(linkSecret),
      triesLeft: TRIES_A_CODE,
      expiresAt: this.clock.now() + LIFETIME_MS,
    });

    return this.challenges.manager.transaction(async manager => {
      const { id, expiresAt } = await manager.save(challenge);
      const link = `${this.settings.publicUrl}/sign-in#challengeId=${id}&code=${linkSecret}`;
      const isRepeatSignUp =
        Boolean(password) && (await manager.existsBy(UserEntity, { email }));
      const mail = signInMail({ to: email, code, link, isRepeatSignUp });
      await this.outbox.send({ ...mail, expiresAt }, manager);
      return { challengeId: id };
    });
  }

  /** Uses up one try. Spending a proved challenge is left to the caller. */
  async check({ challengeId, code }: Confirmation, ip: string): Promise<Proof> {
    const challenge = await this.takeTry(challengeId);
    const given = fingerprint(code);
    // A link cannot be guessed, so others' guessing must not lock it out.
    if (given === challenge.linkHash)
      return { challenge, isByRequester: false };

    const isRight = await this.limiter.guess(
      [
        ['wrongGuessesByNetwork', ip],
        ['wrongCodesByAddress', challenge.email],
      ],
      async () => given === challenge.codeHash,
    );
    if (!isRight) throw accountErrors.wrongCode();
    return { challenge, isByRequester: true };
  }

  private async takeTry(id: string): Promise<ChallengeEntity> {
    const { affected } = await this.challenges.decrement(
      { id, triesLeft: MoreThan(0), expiresAt: MoreThan(this.clock.now()) },
      'triesLeft',
      1,
    );
    const challenge = affected ? await this.challenges.findOneBy({ id }) : null;
    if (!challenge) throw accountErrors.codeExpired();
    return challenge;
  }
}
