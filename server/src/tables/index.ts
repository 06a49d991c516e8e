export { type EnergyFile, readEnergyFile } from './energy/energy-file.ts';
export { FileError, quoted } from './file-error.ts';
export { readColumns } from './csv/header.ts';
export type { MarketPrice, PriceFile } from './prices/market-price.ts';
export { readPriceFile } from './prices/price-file.ts';
export { readRows } from './csv/rows.ts';
