import { Injectable } from '@nestjs/common';
import type { SoleOwnedSite } from '@noonwatt/core/contract';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import type { Caller } from '../http/index.ts';
import { lockOwners } from '../members/lock-owners.ts';
import { MembershipEntity } from '../members/membership.entity.ts';
import { SiteEraser } from '../sites/site-eraser.ts';

const LIST_SOLE_OWNED_SITES = `
  SELECT sites.id, sites.name,
    array_remove(array_agg(others.email ORDER BY others.email), NULL)
      AS "otherMembers"
  FROM memberships mine
  JOIN sites ON sites.id = mine.site_id
  LEFT JOIN memberships others
    ON others.site_id = sites.id AND others.user_id <> mine.user_id
  WHERE mine.user_id = $1 AND mine.role = 'owner'
  GROUP BY sites.id
  HAVING count(*) FILTER (WHERE others.role = 'owner') = 0
  ORDER BY sites.name`;

/** Some rows know only the address, so no cascade reaches them. */
const DELETE_USER = `
  WITH invitations AS (
    DELETE FROM memberships WHERE email = $1 AND user_id IS NULL),
  challenges AS (DELETE FROM sign_in_challenges WHERE email = $1),
  mails AS (DELETE FROM outgoing_mails WHERE recipient = $1)
  DELETE FROM users WHERE email = $1`;

@Injectable()
export class AccountEraser {
  constructor(
    private readonly db: Database,
    private readonly sites: SiteEraser,
  ) {}

  soleOwnedSites(
    userId: string,
    manager?: EntityManager,
  ): Promise<SoleOwnedSite[]> {
    return this.db.query(LIST_SOLE_OWNED_SITES, [userId], manager);
  }

  async delete({ id: userId, email }: Caller): Promise<void> {
    const closed = await this.db.transaction(async manager => {
      const memberships = await manager.findBy(MembershipEntity, { userId });
      await lockOwners(
        manager,
        memberships.map(({ siteId }) => siteId),
      );
      const sites = await this.soleOwnedSites(userId, manager);
      const siteIds = sites.map(({ id }) => id);
      await this.db.query(DELETE_USER, [email], manager);
      await this.sites.close(siteIds, manager);
      return siteIds;
    });
    await this.sites.erase(closed);
  }
}
