export { type EnergyFile, readEnergyFile } from './energy-file.ts';
export { FileError, quoted } from './file-error.ts';
export { readColumns } from './header.ts';
export type { MarketPrice, PriceFile } from './market-price.ts';
export { readPriceFile } from './price-file.ts';
export { readRows } from './rows.ts';
