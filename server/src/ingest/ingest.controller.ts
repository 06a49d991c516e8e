import { Controller, Req } from '@nestjs/common';
import type { MessageReceipt } from '@noonwatt/core/contract';
import type { FastifyRequest } from 'fastify';
import { type CallingGateway, CurrentGateway, Handles } from '../http/index.ts';
import { IngestService } from './ingest.service.ts';

@Controller()
export class IngestController {
  constructor(private readonly ingest: IngestService) {}

  /** Takes the body unchecked: `@Body()` would refuse a batch for one message. */
  @Handles('sendMessages', { status: 200 })
  receive(
    @CurrentGateway() gateway: CallingGateway,
    @Req() request: FastifyRequest,
  ): Promise<MessageReceipt> {
    return this.ingest.receive(gateway, request.body);
  }
}
