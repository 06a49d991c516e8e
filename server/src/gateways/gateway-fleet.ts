import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  isOnline,
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
} from '@noonwatt/core/contract';
import { Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { isoOrNull } from '../database/columns.ts';
import { isDuplicate } from '../database/failures.ts';
import { fingerprint, randomCode, randomSecret } from '../secrets/secrets.ts';
import { GatewayEntity } from './gateway.entity.ts';

const SERIAL_DIGITS = 10;

/** What is printed on a gateway. */
export interface GatewayLabel {
  serial: string;
  pairingCode: string;
}

export interface GatewayCredentials extends GatewayLabel {
  /** Shown once: only its fingerprint is kept. */
  secret: string;
}

interface GatewayStatus extends GatewayLabel {
  state: 'unclaimed' | 'online' | 'offline';
  siteId: string | null;
  lastSeenAt: string | null;
}

/** The operator's stock of gateways. */
@Injectable()
export class GatewayFleet {
  constructor(
    @InjectRepository(GatewayEntity)
    private readonly gateways: Repository<GatewayEntity>,
    private readonly clock: Clock,
  ) {}

  add(): Promise<GatewayCredentials> {
    return withUnusedCode(async pairingCode => {
      const serial = `NW${randomCode('0123456789', SERIAL_DIGITS)}`;
      const secret = randomSecret();
      await this.gateways.insert({
        serial,
        pairingCode,
        secretHash: fingerprint(secret),
        createdAt: this.clock.now(),
      });
      return { serial, pairingCode, secret };
    });
  }

  async list(): Promise<GatewayStatus[]> {
    const gateways = await this.gateways.find({ order: { createdAt: 'ASC' } });
    return gateways.map(({ serial, pairingCode, siteId, lastSeenAt }) => {
      const link = isOnline(lastSeenAt, this.clock.now())
        ? 'online'
        : 'offline';
      return {
        serial,
        pairingCode,
        state: siteId ? link : 'unclaimed',
        siteId,
        lastSeenAt: isoOrNull(lastSeenAt),
      };
    });
  }

  /** For a sold house: the site keeps its history, and its code stops working. */
  async release(serial: string): Promise<GatewayLabel> {
    const { id } = await this.find(serial);
    return withUnusedCode(async pairingCode => {
      await this.gateways.update(id, { siteId: null, pairingCode });
      return { serial, pairingCode };
    });
  }

  async replaceSecret(serial: string): Promise<GatewayCredentials> {
    const { id, pairingCode } = await this.find(serial);
    const secret = randomSecret();
    await this.gateways.update(id, { secretHash: fingerprint(secret) });
    return { serial, pairingCode, secret };
  }

  private async find(serial: string): Promise<GatewayEntity> {
    const gateway = await this.gateways.findOneBy({ serial });
    if (!gateway) throw new Error(`No gateway has the serial ${serial}.`);
    return gateway;
  }
}

/** Draws again in the rare case that another gateway has the code or serial. */
async function withUnusedCode<Result>(
  write: (pairingCode: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await write(randomCode(PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH));
  } catch (error) {
    if (isDuplicate(error)) return withUnusedCode(write);
    throw error;
  }
}
