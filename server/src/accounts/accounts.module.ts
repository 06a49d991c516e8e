import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessTokenEntity } from './access-token.entity.ts';
import { AccountsController } from './accounts.controller.ts';
import { AccountsService } from './accounts.service.ts';
import { ChallengeEntity } from './challenge.entity.ts';
import { Challenges } from './challenges.ts';
import { SignInPageController } from './sign-in-page.controller.ts';
import { UserEntity } from './user.entity.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([UserEntity, AccessTokenEntity, ChallengeEntity]),
  ],
  controllers: [AccountsController, SignInPageController],
  providers: [AccountsService, Challenges],
})
export class AccountsModule {}
