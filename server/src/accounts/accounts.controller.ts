import { Body, Controller, Ip } from '@nestjs/common';
import type { BodyOf, ReplyOf, Session, User } from '@noonwatt/core/contract';
import { type Caller, CurrentUser, Handles } from '../http/index.ts';
import { AccountsService } from './accounts.service.ts';
import { Challenges } from './challenges.ts';

@Controller()
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly challenges: Challenges,
  ) {}

  @Handles('signUp')
  signUp(
    @Body() body: BodyOf<'signUp'>,
    @Ip() ip: string,
  ): Promise<ReplyOf<'signUp'>> {
    return this.challenges.start(body, ip);
  }

  @Handles('requestMagicLink')
  requestMagicLink(
    @Body() body: BodyOf<'requestMagicLink'>,
    @Ip() ip: string,
  ): Promise<ReplyOf<'requestMagicLink'>> {
    return this.challenges.start(body, ip);
  }

  @Handles('confirmCode', { status: 200 })
  confirm(
    @Body() body: BodyOf<'confirmCode'>,
    @Ip() ip: string,
  ): Promise<Session> {
    return this.accounts.confirm(body, ip);
  }

  @Handles('signIn', { status: 200 })
  signIn(@Body() body: BodyOf<'signIn'>, @Ip() ip: string): Promise<Session> {
    return this.accounts.signIn(body, ip);
  }

  @Handles('signOut')
  signOut(@CurrentUser() user: Caller): Promise<void> {
    return this.accounts.signOut(user);
  }

  @Handles('getMe')
  getMe(@CurrentUser() user: Caller): Promise<User> {
    return this.accounts.find(user.id);
  }

  @Handles('setPassword')
  setPassword(
    @CurrentUser() user: Caller,
    @Body() body: BodyOf<'setPassword'>,
    @Ip() ip: string,
  ): Promise<User> {
    return this.accounts.setPassword(user, body, ip);
  }
}
