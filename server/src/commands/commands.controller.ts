import { Body, Controller, Param, Query, Res } from '@nestjs/common';
import type { BodyOf, Command, QueryOf } from '@noonwatt/core/contract';
import { SECOND } from '@noonwatt/core/time';
import type { FastifyReply } from 'fastify';
import {
  type CallingGateway,
  CurrentGateway,
  CurrentSite,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { CommandPolls } from './command-polls.ts';
import { CommandQueue } from './command-queue.ts';
import { Poll } from './poll.ts';

@Controller()
export class CommandsController {
  constructor(
    private readonly queue: CommandQueue,
    private readonly polls: CommandPolls,
  ) {}

  @Handles('getCommand')
  get(
    @CurrentSite() site: MemberSite,
    @Param('commandId') id: string,
  ): Promise<Command> {
    return this.queue.find(site.id, id);
  }

  @Handles('fetchCommands')
  fetch(
    @CurrentGateway() gateway: CallingGateway,
    @Query() { wait }: QueryOf<'fetchCommands'>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Command[]> {
    const poll = new Poll(reply.raw.closed ? 0 : wait * SECOND);
    reply.raw.once('close', () => poll.end());
    return this.polls.answer(gateway.id, poll);
  }

  @Handles('acknowledgeCommand', { status: 200 })
  acknowledge(
    @CurrentGateway() gateway: CallingGateway,
    @Param('commandId') id: string,
    @Body() body: BodyOf<'acknowledgeCommand'>,
  ): Promise<Command> {
    return this.queue.acknowledge(gateway.siteId, id, body);
  }
}
