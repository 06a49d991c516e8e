import { Injectable } from '@nestjs/common';
import type { OwnedSite } from '@noonwatt/core/contract';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import type { Caller } from '../http/index.ts';
import { SiteEraser } from '../sites/site-eraser.ts';

const LIST_OWNED_SITES = `
  SELECT sites.id, sites.name,
    array_remove(array_agg(others.email ORDER BY others.email), NULL)
      AS "otherMembers"
  FROM memberships mine
  JOIN sites ON sites.id = mine.site_id
  LEFT JOIN memberships others
    ON others.site_id = sites.id AND others.user_id <> mine.user_id
  WHERE mine.user_id = $1 AND mine.role = 'owner'
  GROUP BY sites.id
  ORDER BY sites.name`;

/** Waits for a pairing under way, whose site would be left without an owner. */
const LOCK_USER = 'SELECT FROM users WHERE id = $1 FOR UPDATE';

/** Some rows know only the address, so no cascade reaches them. */
const DELETE_USER = `
  WITH invitations AS (
    DELETE FROM memberships WHERE email = $1 AND user_id IS NULL),
  challenges AS (DELETE FROM sign_in_challenges WHERE email = $1),
  mails AS (DELETE FROM outgoing_mails WHERE recipient = $1)
  DELETE FROM users WHERE email = $1`;

/** Deletes an account with all that it owns. */
@Injectable()
export class AccountEraser {
  constructor(
    private readonly db: Database,
    private readonly sites: SiteEraser,
  ) {}

  ownedSites(userId: string, manager?: EntityManager): Promise<OwnedSite[]> {
    return this.db.query(LIST_OWNED_SITES, [userId], manager);
  }

  async delete({ id: userId, email }: Caller): Promise<void> {
    const closed = await this.db.transaction(async manager => {
      await this.db.query(LOCK_USER, [userId], manager);
      const sites = await this.ownedSites(userId, manager);
      const siteIds = sites.map(({ id }) => id);
      await this.db.query(DELETE_USER, [email], manager);
      await this.sites.close(siteIds, manager);
      return siteIds;
    });
    await this.sites.erase(closed);
  }
}
