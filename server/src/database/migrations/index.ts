import { Accounts1799280000001 } from './1799280000001-accounts.ts';
import { Sites1799280000002 } from './1799280000002-sites.ts';
import { Ingest1799280000003 } from './1799280000003-ingest.ts';
import { History1799280000004 } from './1799280000004-history.ts';
import { Imports1799280000005 } from './1799280000005-imports.ts';
import { Money1799280000006 } from './1799280000006-money.ts';
import { Control1799280000007 } from './1799280000007-control.ts';
import { Rules1799280000008 } from './1799280000008-rules.ts';
import { Support1799280000009 } from './1799280000009-support.ts';
import { SumDaysAnew1799280000010 } from './1799280000010-sum-days-anew.ts';

export const MIGRATIONS = [
  Accounts1799280000001,
  Sites1799280000002,
  Ingest1799280000003,
  History1799280000004,
  Imports1799280000005,
  Money1799280000006,
  Control1799280000007,
  Rules1799280000008,
  Support1799280000009,
  SumDaysAnew1799280000010,
];
