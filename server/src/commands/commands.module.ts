import { Module } from '@nestjs/common';
import { CommandPolls } from './command-polls.ts';
import { CommandQueue } from './command-queue.ts';
import { CommandsController } from './commands.controller.ts';

@Module({
  controllers: [CommandsController],
  providers: [CommandPolls, CommandQueue],
  exports: [CommandQueue],
})
export class CommandsModule {}
