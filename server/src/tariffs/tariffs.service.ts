import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  siteErrors,
  type Tariff,
  tariffErrors,
  type TariffTerms,
} from '@noonwatt/core/contract';
import { checkTariffFits, oldestFirst } from '@noonwatt/core/tariffs';
import { Repository } from 'typeorm';
import { SiteEvents } from '../events/site-events.ts';
import { SiteEntity } from '../sites/site.entity.ts';
import { TariffEntity } from './tariff.entity.ts';

function toTariff({ id, siteId, terms }: TariffEntity): Tariff {
  return { id, siteId, ...terms };
}

@Injectable()
export class TariffsService {
  constructor(
    @InjectRepository(TariffEntity)
    private readonly tariffs: Repository<TariffEntity>,
    private readonly events: SiteEvents,
  ) {}

  async list(siteId: string): Promise<Tariff[]> {
    const stored = await this.tariffs.findBy({ siteId });
    return oldestFirst(stored.map(toTariff));
  }

  /** Adds a tariff, or with an `id` replaces that one. */
  async save(siteId: string, terms: TariffTerms, id?: string): Promise<Tariff> {
    const saved = await this.tariffs.manager.transaction(async manager => {
      // Saves for one site take turns, so two cannot both take the same start.
      const site = await manager.findOne(SiteEntity, {
        where: { id: siteId },
        lock: { mode: 'for_no_key_update' },
      });
      if (!site) throw siteErrors.notFound();
      const stored = await manager.findBy(TariffEntity, { siteId });
      const others = stored.filter(tariff => tariff.id !== id);
      if (id && others.length === stored.length) throw tariffErrors.notFound();
      checkTariffFits(terms, others.map(toTariff));
      return manager.save(this.tariffs.create({ id, siteId, terms }));
    });
    await this.events.emit('pricesChanged', { siteId });
    return toTariff(saved);
  }

  async delete(siteId: string, id: string): Promise<void> {
    const { affected } = await this.tariffs.delete({ id, siteId });
    if (!affected) throw tariffErrors.notFound();
    await this.events.emit('pricesChanged', { siteId });
  }
}
