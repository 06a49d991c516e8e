/** A titled table of the export. Its SQL takes the id of a user or of a site. */
interface Section {
  title: string;
  sql: string;
}

const ofSite = (title: string, table: string, order: string): Section => ({
  title,
  sql: `SELECT * FROM ${table} WHERE site_id = $1 ORDER BY ${order}`,
});

// Where a table holds secrets, or other people's details, columns are named.

export const USER_SECTIONS: Section[] = [
  {
    title: 'Account',
    sql: `SELECT id, email, locale, created_at, notification_settings
          FROM users WHERE id = $1`,
  },
  {
    title: 'Sign-ins',
    sql: `SELECT created_at, proved_by_mail FROM access_tokens
          WHERE user_id = $1 ORDER BY created_at`,
  },
  {
    title: 'Tickets',
    sql: 'SELECT * FROM tickets WHERE user_id = $1 ORDER BY number',
  },
  {
    title: 'Notifications',
    sql: `SELECT created_at, site_id, title, body, read FROM notifications
          WHERE user_id = $1 ORDER BY created_at`,
  },
];

export const SITE_SECTIONS: Section[] = [
  { title: 'Site', sql: 'SELECT * FROM sites WHERE id = $1' },
  {
    title: 'Gateway',
    sql: 'SELECT serial, claimed_at, last_seen_at FROM gateways WHERE site_id = $1',
  },
  {
    title: 'Members',
    sql: `SELECT email, role, created_at FROM memberships
          WHERE site_id = $1 AND user_id IS NOT NULL ORDER BY created_at`,
  },
  ofSite('Tariffs', 'tariffs', "terms->>'validFrom' NULLS FIRST"),
  ofSite('Battery', 'batteries', 'site_id'),
  ofSite('Charger', 'chargers', 'site_id'),
  ofSite('Charging schedules', 'charge_schedules', 'ready_by'),
  ofSite('Devices', 'devices', 'slot'),
  ofSite('Rules', 'rules', 'created_at'),
  ofSite('Overridden blocks', 'plan_overrides', 'starts_at'),
  ofSite('Commands', 'commands', 'created_at'),
  ofSite('Imports', 'imports', 'created_at'),
  ofSite('Corrections', 'corrections', 'created_at'),
];
