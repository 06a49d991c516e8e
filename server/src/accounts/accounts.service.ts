import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  accountErrors,
  type BodyOf,
  type Confirmation,
  type Session,
  type User,
} from '@noonwatt/core/contract';
import { HOUR } from '@noonwatt/core/time';
import { type EntityManager, MoreThan, Not, Repository } from 'typeorm';
import { AttemptLimiter } from '../attempts/attempt-limiter.ts';
import { Clock } from '../clock/clock.ts';
import type { Caller } from '../http/index.ts';
import { fingerprint, randomSecret } from '../secrets/secrets.ts';
import { AccessTokenEntity } from './access-token.entity.ts';
import { ChallengeEntity } from './challenge.entity.ts';
import { Challenges } from './challenges.ts';
import { hashPassword, isRightPassword } from './passwords.ts';
import { toUser, UserEntity } from './user.entity.ts';

/** How long a mailed code stands in for a forgotten password. */
const PASSWORD_RESET_WINDOW_MS = HOUR;

@Injectable()
export class AccountsService {
  constructor(
    @InjectRepository(UserEntity)
    private readonly users: Repository<UserEntity>,
    @InjectRepository(AccessTokenEntity)
    private readonly tokens: Repository<AccessTokenEntity>,
    private readonly challenges: Challenges,
    private readonly limiter: AttemptLimiter,
    private readonly clock: Clock,
  ) {}

  /** Signs in by a mailed code, and creates the account if it is new. */
  async confirm(confirmation: Confirmation, ip: string): Promise<Session> {
    const { challenge, isByRequester } = await this.challenges.check(
      confirmation,
      ip,
    );
    if (confirmation.discardPassword) challenge.passwordHash = null;
    return this.users.manager.transaction(async manager => {
      const spent = await manager.delete(ChallengeEntity, challenge.id);
      if (!spent.affected) throw accountErrors.codeExpired();

      const user = await this.findOrCreate(challenge, manager);
      const token = await this.issueToken(user.id, 'mail', manager);
      // A link may answer a stranger's sign-up, so it replaces no password.
      if (challenge.passwordHash && isByRequester) {
        user.passwordHash = challenge.passwordHash;
        await this.savePassword(user, fingerprint(token), manager);
      }
      return { token, user: toUser(user) };
    });
  }

  async signIn(
    { email, password }: BodyOf<'signIn'>,
    ip: string,
  ): Promise<Session> {
    const user = await this.users.findOneBy({ email });
    const account = { email, passwordHash: user?.passwordHash ?? null };
    const isRight = await this.tryPassword(account, password, ip);
    if (!user || !isRight) throw accountErrors.wrongCredentials();
    const token = await this.issueToken(
      user.id,
      'password',
      this.users.manager,
    );
    return { token, user: toUser(user) };
  }

  async signOut({ tokenHash }: Caller): Promise<void> {
    await this.tokens.delete({ tokenHash });
  }

  async find(id: string): Promise<User> {
    return toUser(await this.users.findOneByOrFail({ id }));
  }

  async setPassword(
    { id, tokenHash }: Caller,
    { password, currentPassword = '' }: BodyOf<'setPassword'>,
    ip: string,
  ): Promise<User> {
    const user = await this.users.findOneByOrFail({ id });
    const isAllowed =
      user.passwordHash === null ||
      (await this.wasJustProvedByMail(tokenHash)) ||
      (await this.tryPassword(user, currentPassword, ip));
    if (!isAllowed) throw accountErrors.wrongCurrentPassword();

    user.passwordHash = await hashPassword(password);
    await this.users.manager.transaction(manager =>
      this.savePassword(user, tokenHash, manager),
    );
    return toUser(user);
  }

  private tryPassword(
    { email, passwordHash }: Pick<UserEntity, 'email' | 'passwordHash'>,
    password: string,
    ip: string,
  ): Promise<boolean> {
    return this.limiter.guess(
      [
        ['wrongGuessesByNetwork', ip],
        ['wrongPasswordsByAddress', email],
      ],
      () => isRightPassword(password, passwordHash),
    );
  }

  private wasJustProvedByMail(tokenHash: string): Promise<boolean> {
    const createdAt = MoreThan(this.clock.now() - PASSWORD_RESET_WINDOW_MS);
    return this.tokens.existsBy({ tokenHash, provedByMail: true, createdAt });
  }

  private async findOrCreate(
    { email, locale, passwordHash }: ChallengeEntity,
    manager: EntityManager,
  ): Promise<UserEntity> {
    await manager
      .createQueryBuilder()
      .insert()
      .into(UserEntity)
      .values({ email, locale, passwordHash, createdAt: this.clock.now() })
      .orIgnore()
      .execute();
    return manager.findOneByOrFail(UserEntity, { email });
  }

  private async issueToken(
    userId: string,
    proof: 'mail' | 'password',
    manager: EntityManager,
  ): Promise<string> {
    const token = randomSecret();
    await manager.insert(AccessTokenEntity, {
      tokenHash: fingerprint(token),
      userId,
      provedByMail: proof === 'mail',
      createdAt: this.clock.now(),
    });
    return token;
  }

  /** Whoever knew the old password is signed out by the new one. */
  private async savePassword(
    { id, passwordHash }: UserEntity,
    keptTokenHash: string,
    manager: EntityManager,
  ): Promise<void> {
    await manager.update(UserEntity, id, { passwordHash });
    await manager.delete(AccessTokenEntity, {
      userId: id,
      tokenHash: Not(keptTokenHash),
    });
  }
}
